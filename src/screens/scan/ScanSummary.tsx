import {getScanTitle} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AllergenFlags from '../../components/allergens/AllergenFlags';
import {useListAllergenIds} from '../../components/lists/useListAllergenIds';
import AppText from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import Row from '../../components/Row';
import StatusLabel from '../../components/StatusLabel';
import type {Scan} from '../../stores/scanStore';
import NutriScoreBadge from './product/NutriScoreBadge';
import ScanThumbnail from './ScanThumbnail';
import {useScanAppearance} from './useScanAppearance';

interface ScanSummaryProps {
  scan: Scan;
  /** Follows the scan's type or brand, such as its time. */
  caption: string;
}

export default function ScanSummary({
  scan,
  caption,
}: ScanSummaryProps): ReactElement {
  const {content, product, linkVerdict} = scan;
  const {icon, label, name, retailer} = useScanAppearance(scan);
  const allergenIds = useListAllergenIds();
  const isLink = content.contentType === 'url';
  return (
    <Row gap={12} style={styles.summary}>
      <ScanThumbnail
        icon={icon}
        product={product}
        retailer={retailer}
        size={48}
      />
      <View style={layoutStyles.fill}>
        {/* Truncation would hide the end of a host, which names its owner. */}
        <AppText variant="title" numberOfLines={isLink ? undefined : 2}>
          {name ?? product?.name ?? getScanTitle(content)}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {product?.brand ?? label} · {caption}
        </AppText>
        {content.contentType === 'product' && (
          <AllergenFlags product={product} allergenIds={allergenIds} />
        )}
        {linkVerdict === 'unsafe' && (
          <StatusLabel title="Unsafe" tone="error" icon="gpp-bad" />
        )}
      </View>
      {product?.nutriScore && <NutriScoreBadge grade={product.nutriScore} />}
    </Row>
  );
}

const styles = StyleSheet.create({summary: {padding: 10}});
