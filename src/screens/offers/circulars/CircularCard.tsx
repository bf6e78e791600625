import type {CircularSummary, Retailer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import InitialAvatar from '../../../components/InitialAvatar';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {MAX_COLUMN_TEXT_SCALE} from '../../../context/theme';
import CardRow from '../CardRow';
import {describeCircular} from './describeCircular';

interface CircularCardProps {
  retailer: Retailer;
  circular: CircularSummary;
}

export default function CircularCard({
  retailer,
  circular,
}: CircularCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <CardRow
      onPress={() =>
        navigation.navigate('Circular', {retailerId: retailer.id})
      }>
      <View style={styles.content}>
        <Row gap={12}>
          <InitialAvatar name={retailer.name} size={40} />
          <View style={layoutStyles.fill}>
            <AppText variant="title">{retailer.name}</AppText>
            <AppText color="secondaryText">
              {describeCircular(circular)}
            </AppText>
          </View>
          <AppIcon name="chevron-right" />
        </Row>
        <Row aria-hidden gap={6} style={styles.previews}>
          {circular.previewDeals.map(({title, priceText}, index) => (
            <View key={index} style={styles.preview}>
              <AppText
                variant="label"
                color="link"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COLUMN_TEXT_SCALE}>
                {priceText}
              </AppText>
              <AppText
                variant="caption"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COLUMN_TEXT_SCALE}>
                {title}
              </AppText>
            </View>
          ))}
        </Row>
      </View>
    </CardRow>
  );
}

const useStyles = makeStyles(({colors}) => ({
  content: {flex: 1, gap: 10, paddingVertical: 2},
  previews: {alignItems: 'stretch'},
  preview: {
    flex: 1,
    padding: 8,
    borderRadius: 8,
    backgroundColor: colors.selected,
  },
}));
