import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../../../context/RuntimeContext';
import type {RootStackParamList} from '../../../navigation/types';

/** Passes the files that other apps share to the capture screen, which holds them until it can save a draft. */
export function useIncomingReceipts(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const {incomingDocuments} = useDevice();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return incomingDocuments.subscribe(files => {
      const route = navigation.getCurrentRoute();
      const params = route?.params as RootStackParamList['ReceiptCapture'];
      navigation.dispatch(
        route?.name === 'ReceiptCapture'
          ? CommonActions.setParams({
              sharedFiles: [...(params?.sharedFiles ?? []), ...files],
            })
          : StackActions.push('ReceiptCapture', {sharedFiles: files}),
      );
    });
  }, [incomingDocuments, isReady, navigation]);
}
