import type {WebLink} from '@cartpenny/domain';
import type {ComponentProps} from 'react';
import type AppButton from '../../../components/AppButton';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useLinkVerdict, type LinkCheck} from '../../../queries/scans';
import {useOpenUrl} from '../useOpenUrl';

interface LinkAction {
  check: LinkCheck;
  buttonProps: ComponentProps<typeof AppButton>;
}

/** Checks a scanned link, and returns an Open button that waits for the verdict. */
export function useLinkAction(
  scanId: string,
  {url, host}: WebLink,
): LinkAction {
  const {requestConfirmation} = useDialogs();
  const areWarningsEnabled = useAppStore(
    'settings',
    state => state.areLinkWarningsEnabled,
  );
  const check = useLinkVerdict(scanId, url);
  const {verdict} = check;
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

  return {
    check,
    buttonProps: {
      title: 'Open',
      icon: 'open-in-new',
      isDisabled: verdict === 'checking',
      isDestructive: verdict === 'unsafe',
      onPress: openLink,
    },
  };
}
