import {AISLES} from '@cartpenny/domain';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import FoodPicture from '../../../components/pictures/FoodPicture';
import Row from '../../../components/Row';

/** The title above a group of items. Its children are action pills. */
export default function SectionHeading({
  title,
  aisleId,
  children,
}: PropsWithChildren<{title: string; aisleId?: string}>): ReactElement {
  const aisle = AISLES.find(({id}) => id === aisleId);
  return (
    <Row isWrapping gap={6} style={styles.heading}>
      {aisle && <FoodPicture aisleId={aisle.id} size={24} isPlain />}
      <AppText
        variant="label"
        color="secondaryText"
        role="heading"
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 6, paddingLeft: 4, rowGap: 0},
  title: {flexGrow: 1, paddingVertical: 6},
});
