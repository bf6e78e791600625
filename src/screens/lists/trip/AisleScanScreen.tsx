import {parseScanContent, type ShoppingList} from '@cartpenny/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import LiveScanner from '../../../components/codes/LiveScanner';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import SegmentedControl from '../../../components/SegmentedControl';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import type {DecodedCode} from '../../../device';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {
  useOfferActivation,
  type ActivateOffers,
} from '../../../hooks/useOfferActivation';
import type {StackScreenProps} from '../../../navigation/types';
import type {ScanTarget} from '../../../stores/tripStore';
import SourceCaption from '../../scan/product/SourceCaption';
import ItemProgress from '../ItemProgress';
import MissingList from '../MissingList';
import {useList} from '../useList';
import ItemNameDialog from './ItemNameDialog';
import RetailerPicker from './RetailerPicker';
import ScanCard from './ScanCard';
import ScanGuide from './ScanGuide';
import {useScanAnnouncements} from './useScanAnnouncements';
import {useTripContext} from './useTripContext';

const INDEXING_DELAY_MS = 200;
const TARGET_TITLES: Record<ScanTarget, string> = {
  cart: 'Check off',
  list: 'Add to list',
};

interface AisleScannerProps {
  list: ShoppingList;
  onActivate: ActivateOffers;
  onDone(): void;
}

function AisleScanner({
  list,
  onActivate,
  onDone,
}: AisleScannerProps): ReactElement {
  const {id: listId, items} = list;
  const {showToast} = useDialogs();
  const context = useTripContext(listId);
  const scans = useAppStore('trip', state => state.scans);
  const {aisleScans} = useServices();
  const [target, setTarget] = useState<ScanTarget>(
    items.length > 0 ? 'cart' : 'list',
  );
  const [unnamedScanId, setUnnamedScanId] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const latestScanId = scans[0]?.id;

  useScanAnnouncements(listId, scans);
  useKeepAwake(scans);
  // A lookup builds the item index, which would otherwise delay the next scan.
  useEffect(() => {
    const timer = setTimeout(
      () =>
        aisleScans.getListIndex(list).matcher.findItemIds({
          barcode: null,
          name: null,
          brand: null,
        }),
      INDEXING_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [aisleScans, list]);
  useEffect(() => () => aisleScans.clearScans(), [aisleScans]);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [latestScanId]);

  async function handleCodes(codes: DecodedCode[]): Promise<void> {
    const gtins = codes.flatMap(({rawValue, format}) => {
      const content = parseScanContent(rawValue, format);
      return content.contentType === 'product' ? content.gtin : [];
    });
    if (gtins.length === 0) {
      showToast("That code isn't a product barcode");
    }
    for (const gtin of new Set(gtins)) {
      await aisleScans.scanBarcode(listId, gtin, target);
    }
  }

  return (
    <>
      <View style={styles.camera}>
        <LiveScanner
          isCompact
          hint="Point at a barcode"
          isPaused={unnamedScanId !== null}
          onCodesScanned={handleCodes}
        />
      </View>
      <Row isWrapping style={styles.status}>
        <ItemProgress items={items} />
        <RetailerPicker listId={listId} retailerId={context.retailerId} />
      </Row>
      <ScrollView
        ref={scrollViewRef}
        style={styles.results}
        contentContainerStyle={[layoutStyles.cardList, styles.cards]}>
        {scans.length === 0 && <ScanGuide listId={listId} target={target} />}
        {scans.map(scan => (
          <ScanCard
            key={scan.id}
            scan={scan}
            items={items}
            context={context}
            onActivate={onActivate}
            onNameRequest={setUnnamedScanId}
          />
        ))}
        {scans.some(({lookup}) => lookup?.status === 'found') && (
          <SourceCaption />
        )}
      </ScrollView>
      <ScreenFooter>
        <Row>
          <View style={layoutStyles.fill}>
            <SegmentedControl
              label="What a scan does"
              titles={TARGET_TITLES}
              value={target}
              onChange={setTarget}
            />
          </View>
          <AppButton type="clear" title="Done" onPress={onDone} />
        </Row>
      </ScreenFooter>
      {unnamedScanId !== null && (
        <ItemNameDialog
          scanId={unnamedScanId}
          onClose={() => setUnnamedScanId(null)}
        />
      )}
    </>
  );
}

export default function AisleScanScreen({
  navigation,
  route,
}: StackScreenProps<'AisleScan'>): ReactElement {
  const list = useList(route.params.listId);
  const activateOffers = useOfferActivation();
  return (
    <Screen>
      {list ? (
        <AisleScanner
          list={list}
          onActivate={activateOffers}
          onDone={navigation.goBack}
        />
      ) : (
        <MissingList listId={route.params.listId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // No flexBasis, so that the taller permission message is not clipped.
  camera: {flexGrow: 1, minHeight: '27%'},
  status: {paddingLeft: 15, paddingRight: 10, paddingVertical: 4},
  results: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  cards: {paddingTop: 0},
});
