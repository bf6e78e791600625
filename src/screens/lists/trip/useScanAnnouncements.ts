import {listAllergenAlerts} from '@cartpenny/domain';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {describeAlert} from '../../../components/allergens/describeAlert';
import {useListAllergenIds} from '../../../components/lists/useListAllergenIds';
import {useDialogs} from '../../../context/DialogContext';
import {useDevice} from '../../../context/RuntimeContext';
import type {AisleScan} from '../../../stores/tripStore';
import {getProductText, getScanAppearance} from './scanTexts';

/** Speaks each lookup's result once. An allergen also vibrates, and shows a toast if a newer scan covers its card. */
export function useScanAnnouncements(listId: string, scans: AisleScan[]): void {
  const {haptics} = useDevice();
  const {showToast} = useDialogs();
  const allergenIds = useListAllergenIds(listId);
  const announcedKeysRef = useRef(new Set<string>());

  useEffect(() => {
    scans.forEach((scan, index) => {
      const {id, lookup, edit} = scan;
      const key = `${id} ${lookup?.status}`;
      if (!lookup || announcedKeysRef.current.has(key)) {
        return;
      }
      announcedKeysRef.current.add(key);
      const alerts = listAllergenAlerts(
        lookup.status === 'found' ? lookup.product : null,
        allergenIds,
      );
      const name = getProductText(scan) ?? edit?.item.text ?? 'Unknown product';
      AccessibilityInfo.announceForAccessibility(
        [
          name,
          getScanAppearance(scan).title,
          ...alerts.map(describeAlert),
        ].join('. '),
      );
      const warning = alerts.find(({isWarning}) => isWarning);
      if (warning) {
        haptics.triggerFeedback('warning');
        if (index > 0) {
          showToast(`${describeAlert(warning)}: ${name}`);
        }
      }
    });
  }, [allergenIds, haptics, scans, showToast]);
}
