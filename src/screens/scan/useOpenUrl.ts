import {useDialogs} from '../../context/DialogContext';
import {useDevice} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

export function useOpenUrl(): (url: string) => Promise<void> {
  const {links} = useDevice();
  const {showToast} = useDialogs();
  return useAction((url: string) =>
    links
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open this.')),
  );
}
