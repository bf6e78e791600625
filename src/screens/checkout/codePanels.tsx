import {
  replaceUnprintableCharacters,
  type CodeFormat,
  type Offer,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import CodeImage from '../../components/codes/CodeImage';
import {layoutStyles} from '../../components/layoutStyles';
import OfferImage from '../../components/offers/OfferImage';
import {useOfferStatus} from '../../components/offers/useOfferStatus';
import RetailerBanner from '../../components/retailers/RetailerBanner';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import type {Scan} from '../../stores/scanStore';
import {useScanAppearance} from '../scan/useScanAppearance';

interface CodePanelProps extends PropsWithChildren {
  value: string;
  format: CodeFormat;
  onOpenDetails(): void;
}

/** A code and its text, black on white in both themes, under the heading `children`. */
function CodePanel({
  value,
  format,
  onOpenDetails,
  children,
}: CodePanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Touchable onPress={() => onOpenDetails()}>{children}</Touchable>
      <View style={styles.code}>
        <CodeImage value={value} format={format} isLarge />
        <AppText variant="headline" color="onImageBackground" isCentered>
          {replaceUnprintableCharacters(value)}
        </AppText>
      </View>
    </View>
  );
}

export function LoyaltyCardPanel({card}: {card: Scan}): ReactElement {
  const navigation = useNavigation();
  const {name, label, retailer} = useScanAppearance(card);
  const title = name ?? label;
  return (
    <CodePanel
      value={card.rawValue}
      format={card.format}
      onOpenDetails={() =>
        navigation.navigate('ScanResult', {scanId: card.id}, {pop: true})
      }>
      <RetailerBanner
        retailer={retailer ?? {name: title}}
        title={title}
        subtitle={label}
        hasChevron
      />
    </CodePanel>
  );
}

export function CouponPanel({
  offer,
  code,
}: {
  offer: Offer;
  code: string;
}): ReactElement {
  const navigation = useNavigation();
  const {amountText, conditionText} = useOfferStatus(offer);
  return (
    <CodePanel
      value={code}
      format="code128"
      onOpenDetails={() =>
        navigation.navigate('OfferDetail', {offerId: offer.id})
      }>
      <Row gap={12} style={useStyles().couponHeading}>
        <OfferImage offer={offer} size={64} />
        <View style={layoutStyles.fill}>
          <AppText variant="figure" color="link">
            {amountText}
          </AppText>
          <AppText>{offer.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {conditionText}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </Row>
    </CodePanel>
  );
}

const useStyles = makeStyles(({colors}) => ({
  panel: {
    flexGrow: 1,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  couponHeading: {
    padding: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  code: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 16,
    backgroundColor: colors.imageBackground,
  },
}));
