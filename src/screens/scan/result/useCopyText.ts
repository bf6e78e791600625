import {useDialogs} from '../../../context/DialogContext';
import {useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

export function useCopyText(): (text: string) => Promise<void> {
  const {clipboard} = useDevice();
  const {showToast} = useDialogs();
  return useAction(async (text: string) => {
    await clipboard.copyText(text);
    showToast('Copied');
  });
}
