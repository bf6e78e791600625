import {
  getRetailerColor,
  getTextColorOn,
  lightPalette,
  type RetailerBrand,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import Row from '../Row';
import RetailerLogo from './RetailerLogo';

interface RetailerBannerProps {
  retailer: RetailerBrand;
  title?: string;
  subtitle: string;
  /** For a banner inside a button. Any other banner's title is a heading. */
  hasChevron?: boolean;
}

/** A strip in the retailer's color, with its logo. */
export default function RetailerBanner({
  retailer,
  title = retailer.name,
  subtitle,
  hasChevron,
}: RetailerBannerProps): ReactElement {
  const backgroundColor = getRetailerColor(retailer);
  const borderColor = getTextColorOn(backgroundColor);
  const color =
    borderColor === lightPalette.onFill ? 'onFill' : 'onImageBackground';
  return (
    <Row gap={12} style={[styles.banner, {backgroundColor}]}>
      <View style={[styles.ring, {borderColor}]}>
        <RetailerLogo retailer={retailer} size={40} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText
          variant="title"
          color={color}
          role={hasChevron ? undefined : 'heading'}>
          {title}
        </AppText>
        <AppText color={color}>{subtitle}</AppText>
      </View>
      {hasChevron && <AppIcon name="chevron-right" color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: 12, paddingVertical: 10},
  ring: {borderWidth: 2, borderRadius: 22},
});
