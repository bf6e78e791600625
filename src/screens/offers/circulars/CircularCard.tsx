import type {CircularDeal, Retailer} from '@cartpenny/domain';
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

const PREVIEW_DEAL_COUNT = 3;

interface CircularCardProps {
  retailer: Retailer;
  deals: CircularDeal[];
}

export default function CircularCard({
  retailer,
  deals,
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
            <AppText color="secondaryText">{describeCircular(deals)}</AppText>
          </View>
          <AppIcon name="chevron-right" />
        </Row>
        <Row aria-hidden gap={6} style={styles.previews}>
          {deals.slice(0, PREVIEW_DEAL_COUNT).map(({id, title, priceText}) => (
            <View key={id} style={styles.preview}>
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
