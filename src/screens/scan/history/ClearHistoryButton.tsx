import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useScanHistoryQuery} from '../../../queries/scans';

/** A header button that shows while the history has a scan, whatever the filter. */
export default function ClearHistoryButton(): ReactElement | null {
  const {requestConfirmation} = useDialogs();
  const {scans} = useServices();
  const latestScan = useScanHistoryQuery({limit: 1}).data?.[0];

  const [clearHistory] = useExclusiveAction(async () => {
    const {scanCount, favoriteCount} = await scans.countScans();
    const favorites =
      favoriteCount > 0
        ? `, including ${formatCount(favoriteCount, 'favorite')},`
        : '';
    const cardCount = (await scans.listCards()).length;
    const cardWarning =
      cardCount > 0
        ? ` You'll lose ${formatCount(cardCount, 'loyalty card')}.`
        : '';
    const location = latestScan?.localOnly ? 'this phone' : 'all your devices';
    const isConfirmed = await requestConfirmation({
      title: 'Clear all history?',
      message: `This deletes ${formatCount(scanCount, 'scan')}${favorites} from ${location}.${cardWarning} You can't undo it.`,
      confirmLabel: 'Clear all',
      isDestructive: true,
    });
    if (isConfirmed) {
      await scans.clearScans();
    }
  });

  return latestScan ? (
    <Touchable style={styles.button} onPress={() => clearHistory()}>
      <AppText variant="label" color="onFill">
        Clear all
      </AppText>
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center', paddingHorizontal: 12},
});
