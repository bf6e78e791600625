import type {UrlContent} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useLinkVerdict} from '../../../queries/scans';
import type {Scan} from '../../../stores/scanStore';
import {useOpenUrl} from '../useOpenUrl';
import FieldRow from './FieldRow';
import ResultLayout from './ResultLayout';
import SafetyBadge from './SafetyBadge';

interface LinkResultProps {
  scan: Scan;
  content: UrlContent;
}

export default function LinkResult({
  scan,
  content: {url, host},
}: LinkResultProps): ReactElement {
  const {requestConfirmation} = useDialogs();
  const areWarningsEnabled = useAppStore(
    'settings',
    state => state.areLinkWarningsEnabled,
  );
  const {verdict, repeatCheck} = useLinkVerdict(scan.id, url);
  const openUrl = useOpenUrl();

  const [openLink] = useExclusiveAction(async () => {
    const isAllowed =
      verdict !== 'unsafe' ||
      !areWarningsEnabled ||
      (await requestConfirmation({
        title: 'This link may be unsafe',
        message: `This page on ${host} was reported. It could steal your passwords or card details, or harm your phone.`,
        confirmLabel: 'Open anyway',
        isDestructive: true,
      }));
    if (isAllowed) {
      await openUrl(url);
    }
  });

  return (
    <ResultLayout
      scan={scan}
      mainAction={{
        title: 'Open',
        icon: 'open-in-new',
        isDisabled: verdict === 'checking',
        isDestructive: verdict === 'unsafe',
        onPress: openLink,
      }}>
      <AppText variant="figure" role="heading" selectable>
        {host}
      </AppText>
      <SafetyBadge verdict={verdict} />
      {verdict === 'unknown' && (
        <AppButton
          type="outline"
          title="Check again"
          icon="refresh"
          onPress={repeatCheck}
        />
      )}
      <FieldRow label="Full address" value={url} />
    </ResultLayout>
  );
}
