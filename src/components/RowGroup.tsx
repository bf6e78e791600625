import {Card, Divider} from '@rneui/themed';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';

/** A card of full-width rows with dividers between them. */
export default function RowGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>): ReactElement {
  return (
    <Card containerStyle={styles.card} wrapperStyle={styles.content}>
      {title !== undefined && (
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  content: {gap: 0},
  title: {paddingHorizontal: 15, paddingTop: 15, paddingBottom: 4},
});
