import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {usePermission} from '../hooks/usePermission';
import ErrorBoundary from './ErrorBoundary';
import {layoutStyles} from './layoutStyles';
import StateView from './StateView';

interface CameraPermissionGateProps {
  /** Completes "Cartpenny uses the camera to …". */
  purpose: string;
}

/** Asks for the camera once, and shows its children when access is granted. */
export default function CameraPermissionGate({
  purpose,
  children,
}: PropsWithChildren<CameraPermissionGateProps>): ReactElement {
  const {status, requestPermission, openSettings} = usePermission('camera');
  const isFocused = useIsFocused();
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (isFocused && status === 'requestable' && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      void requestPermission();
    }
  }, [isFocused, requestPermission, status]);

  switch (status) {
    case null:
      return <View style={layoutStyles.fill} />;
    case 'granted':
      return <ErrorBoundary subject="the camera">{children}</ErrorBoundary>;
    case 'unavailable':
      return (
        <StateView
          icon="no-photography"
          title="No camera available"
          message="Everything else in Cartpenny works without one."
        />
      );
    default:
      return (
        <StateView
          icon="photo-camera"
          title="Camera access is off"
          message={`Cartpenny uses the camera to ${purpose}.`}
          action={
            status === 'blocked'
              ? {label: 'Open settings', onPress: openSettings}
              : {label: 'Allow camera', onPress: requestPermission}
          }
        />
      );
  }
}
