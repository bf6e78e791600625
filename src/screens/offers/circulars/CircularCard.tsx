import type {CircularSummary, Retailer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import FoodPicture from '../../../components/pictures/FoodPicture';
import RetailerBanner from '../../../components/retailers/RetailerBanner';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import {MAX_COLUMN_TEXT_SCALE} from '../../../context/theme';
import {describeCircular} from './describeCircular';

const PREVIEW_TEXT_PROPS = {
  isCentered: true,
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_COLUMN_TEXT_SCALE,
};

interface CircularCardProps {
  retailer: Retailer;
  circular: CircularSummary;
}

export default function CircularCard({
  retailer,
  circular,
}: CircularCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Touchable
        onPress={() =>
          navigation.navigate('Circular', {retailerId: retailer.id})
        }>
        <RetailerBanner
          retailer={retailer}
          subtitle={describeCircular(circular)}
          hasChevron
        />
        <Row aria-hidden style={styles.previews}>
          {circular.previewDeals.map(({title, priceText, imageKey}, index) => (
            <View key={index} style={styles.preview}>
              <FoodPicture text={title} imageKey={imageKey} size={76} />
              <AppText
                variant="title"
                color="link"
                style={styles.price}
                {...PREVIEW_TEXT_PROPS}>
                {priceText}
              </AppText>
              <AppText variant="caption" {...PREVIEW_TEXT_PROPS}>
                {title}
              </AppText>
            </View>
          ))}
        </Row>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  previews: {alignItems: 'flex-start', padding: 12},
  preview: {flex: 1, alignItems: 'center'},
  price: {paddingTop: 6},
});
