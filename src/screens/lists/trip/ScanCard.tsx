import {formatGtin} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AllergenAlerts from '../../../components/allergens/AllergenAlerts';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import {useListAllergenIds} from '../../../components/lists/useListAllergenIds';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import {useServices} from '../../../context/RuntimeContext';
import {useAction, useExclusiveAction} from '../../../hooks/useAction';
import type {AisleScan} from '../../../stores/tripStore';
import {describeErrorCode} from '../../../utils/errorMessages';
import ScanThumbnail from '../../scan/ScanThumbnail';
import ActionLine from './ActionLine';
import ItemChooser from './ItemChooser';
import ScanOffers, {type ScanOffersProps} from './ScanOffers';
import {
  getProductText,
  getScanAppearance,
  MISSING_PRODUCT_MESSAGES,
} from './scanTexts';

function ScanHeader({scan}: {scan: AisleScan}): ReactElement {
  const {id, gtin, edit, lookup, isUndone} = scan;
  const navigation = useNavigation();
  const {aisleScans} = useServices();
  const undoScan = useAction(() => aisleScans.undoScan(id));
  const barcode = formatGtin(gtin);
  const productText = getProductText(scan) ?? `Barcode ${barcode}`;
  const item = edit?.item;
  return (
    <View>
      <Row gap={0} style={styles.status}>
        <View style={layoutStyles.fill}>
          <StatusLabel {...getScanAppearance(scan)} />
        </View>
        {!isUndone && (
          <AppButton
            type="clear"
            title={edit ? 'Undo' : 'Skip'}
            onPress={undoScan}
          />
        )}
      </Row>
      <Touchable
        style={styles.product}
        onPress={() => navigation.navigate('ProductDetail', {barcode})}>
        <ScanThumbnail
          icon="shopping-basket"
          product={lookup?.status === 'found' ? lookup.product : null}
          size={48}
        />
        <View style={layoutStyles.fill}>
          <AppText variant="title" numberOfLines={3}>
            {item?.text ?? productText}
            {item && item.quantity > 1 && !isUndone && ` ×${item.quantity}`}
          </AppText>
          {item && item.text !== productText && (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {productText}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

function ScanFailure({
  scan: {id, lookup, errorCode},
}: {
  scan: AisleScan;
}): ReactElement | null {
  const {aisleScans} = useServices();
  const [handleRetry, isRetrying] = useExclusiveAction(() =>
    aisleScans.retryScan(id),
  );
  const action = {
    label: isRetrying ? 'Retrying…' : 'Retry',
    onPress: handleRetry,
  };
  if (errorCode) {
    return (
      <Notice
        tone="error"
        message={describeErrorCode(errorCode)}
        action={action}
      />
    );
  }
  if (!lookup || lookup.status === 'found') {
    return null;
  }
  if (lookup.status === 'failed' && lookup.isRetryScheduled) {
    return (
      <Notice
        tone="info"
        icon="hourglass-empty"
        message="This one needs a minute. Its details will appear here."
      />
    );
  }
  const message = MISSING_PRODUCT_MESSAGES[lookup.status];
  return lookup.status === 'failed' ? (
    <Notice tone="warning" icon="cloud-off" message={message} action={action} />
  ) : (
    <AppText color="secondaryText">{message}</AppText>
  );
}

/** Offers the other reading of an ambiguous scan: a second unit, or a change of mind. */
function ScanAlternative({
  scan: {id, edit},
}: {
  scan: AisleScan;
}): ReactElement | null {
  const {aisleScans} = useServices();
  const addUnit = useAction(() => aisleScans.addUnits(id, 1));
  const replaceItem = useAction(() => aisleScans.replaceItem(id));
  if (edit?.replaceableItem) {
    return (
      <ActionLine
        tone="info"
        icon="swap-horiz"
        title="Buying this instead?"
        detail={`You already checked off ${edit.replaceableItem.text}`}
        action={{label: 'Swap', onPress: replaceItem}}
      />
    );
  }
  return edit?.outcome === 'already_checked' ? (
    <ActionLine
      tone="info"
      icon="add-shopping-cart"
      title="Buying another?"
      detail={`Your list has ${edit.item.quantity}`}
      action={{label: 'One more', onPress: addUnit}}
    />
  ) : null;
}

interface ScanCardProps extends ScanOffersProps {
  onNameRequest(scanId: string): void;
}

export default function ScanCard({
  onNameRequest,
  ...offerProps
}: ScanCardProps): ReactElement {
  const {scan, items} = offerProps;
  const allergenIds = useListAllergenIds(scan.listId);
  return (
    <View testID="scan-card">
      <Card containerStyle={styles.card}>
        <ScanHeader scan={scan} />
        {!scan.isUndone && (
          <>
            <ScanFailure scan={scan} />
            <AllergenAlerts lookup={scan.lookup} allergenIds={allergenIds} />
            {!scan.edit && !scan.errorCode && (
              <ItemChooser
                scan={scan}
                items={items}
                onNameRequest={onNameRequest}
              />
            )}
            <ScanOffers {...offerProps} />
            <ScanAlternative scan={scan} />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 12, paddingTop: 0},
  status: {minHeight: 48, marginRight: -12},
  product: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
});
