import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import type {DecodedCode} from '../../device';
import {useAction} from '../../hooks/useAction';
import CameraPermissionGate from '../CameraPermissionGate';
import {useCameraOwnership} from '../photos/useCameraOwnership';
import StateView from '../StateView';
import TorchSwitch from './TorchSwitch';
import Viewfinder from './Viewfinder';
import {VisibleCodeTracker} from './VisibleCodeTracker';

interface LiveScannerProps extends PropsWithChildren {
  /** Says what to point the camera at. */
  hint: string;
  /** For a camera that shares the screen: the flashlight is beside the window. */
  isCompact?: boolean;
  /** Stops the camera, as while a dialog covers it. */
  isPaused?: boolean;
  /** Receives the codes that have just entered the view; never an empty list. A rejection shows in a toast. */
  onCodesScanned(codes: DecodedCode[]): unknown;
}

function ScannerCamera({
  hint,
  isCompact,
  isPaused,
  onCodesScanned,
  children,
}: LiveScannerProps): ReactElement {
  const styles = useStyles();
  const {CodeScannerView, clock, haptics} = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useAppStore('sync', state => state.isForeground);
  const [tracker] = useState(() => new VisibleCodeTracker());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = isFocused && isForeground && !isPaused;
  const hasCamera = useCameraOwnership(isActive);

  useLayoutEffect(() => {
    if (isActive) {
      setHasFailed(false);
      tracker.resumeTracking(clock.now().getTime());
    } else {
      tracker.removeExpiredCodes(clock.now().getTime());
    }
  }, [clock, isActive, tracker]);

  const handleFrame = useAction((codes: DecodedCode[]) => {
    const newCodes = isActive
      ? tracker.trackFrame(codes, clock.now().getTime())
      : [];
    if (newCodes.length > 0) {
      haptics.triggerFeedback('success');
      return onCodesScanned(newCodes);
    }
  });

  if (hasFailed) {
    return (
      <StateView
        icon="no-photography"
        iconColor="error"
        title="Couldn't start the camera"
        message="Close any other app that's using it, then try again."
        action={{label: 'Retry', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <View style={styles.camera}>
      {hasCamera && (
        <CodeScannerView
          isActive={isActive}
          isTorchOn={isActive && isTorchOn}
          style={StyleSheet.absoluteFill}
          onCodesDecoded={handleFrame}
          onError={() => setHasFailed(true)}
        />
      )}
      <Viewfinder hint={hint} isCompact={isCompact}>
        <TorchSwitch
          isCompact={isCompact}
          isOn={isTorchOn}
          onChange={setIsTorchOn}
        />
        {children}
      </Viewfinder>
    </View>
  );
}

/**
 * Fills its parent with a camera that runs while its screen and the app are in
 * front, and reports a code held in view once. Children show along its bottom edge.
 */
export default function LiveScanner(props: LiveScannerProps): ReactElement {
  return (
    <CameraPermissionGate purpose="read barcodes and QR codes">
      <ScannerCamera {...props} />
    </CameraPermissionGate>
  );
}

const useStyles = makeStyles(({colors}) => ({
  camera: {flex: 1, backgroundColor: colors.mediaBackground},
}));
