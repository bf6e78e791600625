import {isLoyaltyCard} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDevice} from '../../context/RuntimeContext';
import {parseAppUrl} from '../../navigation/linking';
import type {Scan} from '../../stores/scanStore';

/** Returns a callback that opens the screen for a scan's content. */
export function useOpenScan(): (scan: Scan) => void {
  const navigation = useNavigation();
  const {http} = useDevice();
  return useCallback(
    scan => {
      const {id, rawValue, content} = scan;
      const appRoute = parseAppUrl(
        content.contentType === 'url' ? content.url : rawValue.trim(),
        http.apiUrl,
      );
      if (appRoute?.name === 'JoinList') {
        navigation.dispatch({type: 'NAVIGATE', payload: appRoute});
      } else if (content.contentType === 'product' && !isLoyaltyCard(scan)) {
        navigation.navigate('ProductDetail', {
          barcode: content.gtin,
          scanId: id,
        });
      } else {
        navigation.navigate('ScanResult', {scanId: id});
      }
    },
    [http, navigation],
  );
}
