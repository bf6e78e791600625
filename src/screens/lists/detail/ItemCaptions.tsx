import {formatCents, type PurchasedLine} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';

export interface ItemCaptionsProps {
  couponText: string | null;
  lastPurchase: PurchasedLine | undefined;
  /** Who last changed the item; null on a private list. */
  editorName: string | null;
}

/** The line beneath an item's text. */
export default function ItemCaptions({
  couponText,
  lastPurchase,
  editorName,
}: ItemCaptionsProps): ReactElement {
  return (
    <Row isWrapping style={styles.captions}>
      {couponText !== null && (
        <Row gap={4}>
          <AppIcon name="local-offer" size={14} color="success" />
          <AppText variant="caption" color="success" style={styles.coupon}>
            {couponText}
          </AppText>
        </Row>
      )}
      {lastPurchase && (
        <AppText variant="caption" style={layoutStyles.shrink}>
          Last {formatCents(lastPurchase.unitCents)}
          {lastPurchase.retailerName && ` at ${lastPurchase.retailerName}`}
        </AppText>
      )}
      {editorName !== null && (
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={layoutStyles.shrink}>
          By {editorName}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  captions: {rowGap: 0},
  coupon: {fontWeight: 'bold'},
});
