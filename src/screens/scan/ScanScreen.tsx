import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import ActionPill from '../../components/ActionPill';
import LiveScanner from '../../components/codes/LiveScanner';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import Touchable from '../../components/Touchable';
import {useDevice, useServices} from '../../context/RuntimeContext';
import type {DecodedCode} from '../../device';
import {useAction, useExclusiveAction} from '../../hooks/useAction';
import type {TabScreenProps} from '../../navigation/types';
import {useScanHistoryQuery} from '../../queries/scans';
import CodeChoiceDialog from './capture/CodeChoiceDialog';
import ImageScanDialog from './capture/ImageScanDialog';
import SourceCaption from './product/SourceCaption';
import ScanSummary from './ScanSummary';
import {useOpenScan} from './useOpenScan';

export default function ScanScreen({
  navigation,
}: TabScreenProps<'Scan'>): ReactElement {
  const styles = useStyles();
  const {imagePicker} = useDevice();
  const {scans} = useServices();
  const openScan = useOpenScan();
  const latestScan = useScanHistoryQuery({limit: 1}).data?.[0];
  const [imageUri, setImageUri] = useState<string>();
  const [candidateCodes, setCandidateCodes] = useState<DecodedCode[]>();

  const [selectCode, isSaving] = useExclusiveAction(
    async (code: DecodedCode) => {
      setCandidateCodes(undefined);
      openScan(await scans.recordScan(code));
    },
  );
  const handleCodes = useAction((codes: DecodedCode[]) => {
    setImageUri(undefined);
    return codes.length > 1 ? setCandidateCodes(codes) : selectCode(codes[0]!);
  });
  const [pickImage, isPicking] = useExclusiveAction(async () => {
    setImageUri(undefined);
    const [image] = await imagePicker.pickImages(1);
    setImageUri(image?.uri);
  });

  return (
    <Screen>
      <TabHeader title="Scan">
        <ActionPill
          title="Photo"
          label="Scan a photo"
          icon="photo-library"
          onPress={pickImage}
        />
        <ActionPill
          title="History"
          icon="history"
          onPress={() => navigation.navigate('History')}
        />
      </TabHeader>
      <LiveScanner
        hint="Point at a barcode or QR code"
        isPaused={isSaving || isPicking || Boolean(imageUri ?? candidateCodes)}
        onCodesScanned={handleCodes}>
        {latestScan && (
          <Touchable
            style={styles.latestScan}
            onPress={() => openScan(latestScan)}>
            <ScanSummary scan={latestScan} caption="Last scan" />
            {latestScan.product && <SourceCaption />}
          </Touchable>
        )}
      </LiveScanner>
      {imageUri !== undefined && (
        <ImageScanDialog
          imageUri={imageUri}
          onCodesFound={handleCodes}
          onPickImage={pickImage}
          onClose={() => setImageUri(undefined)}
        />
      )}
      {candidateCodes && (
        <CodeChoiceDialog
          codes={candidateCodes}
          onSelect={selectCode}
          onClose={() => setCandidateCodes(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({colors}) => ({
  latestScan: {borderRadius: 10, backgroundColor: colors.dialog},
}));
