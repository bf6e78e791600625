import type {AllergenId, ListItem} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import AllergenLabels from '../../../components/lists/AllergenLabels';
import Row from '../../../components/Row';

export interface ItemCaptionsProps {
  item: ListItem;
  couponText: string | null;
  /** The item's sale or last price. */
  priceText: string | undefined;
  retailerName: string | undefined;
  /** The member who last changed the item. */
  editorName: string | undefined;
  allergenIds: AllergenId[];
}

/** The lines beneath an item's text. */
export default function ItemCaptions({
  item: {text, note, barcode},
  couponText,
  priceText,
  retailerName,
  editorName,
  allergenIds,
}: ItemCaptionsProps): ReactElement {
  const sourceText = [retailerName, editorName && `By ${editorName}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {note !== null && <AppText color="secondaryText">{note}</AppText>}
      {allergenIds.length > 0 && (
        <AllergenLabels
          name={text}
          gtins={barcode ? [barcode] : []}
          allergenIds={allergenIds}
        />
      )}
      <Row isWrapping style={styles.captions}>
        {couponText !== null && (
          <Row gap={4} style={layoutStyles.shrink}>
            <AppIcon name="local-offer" size={14} color="success" />
            <AppText variant="caption" color="success" style={styles.coupon}>
              {couponText}
            </AppText>
          </Row>
        )}
        {priceText !== undefined && (
          <AppText variant="caption" style={layoutStyles.shrink}>
            {priceText}
          </AppText>
        )}
        {sourceText !== '' && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={layoutStyles.shrink}>
            {sourceText}
          </AppText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  captions: {rowGap: 0},
  coupon: {flexShrink: 1, fontWeight: 'bold'},
});
