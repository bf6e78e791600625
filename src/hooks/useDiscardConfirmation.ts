import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useDialogs} from '../context/DialogContext';
import {useExclusiveAction} from './useAction';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns a callback that runs `closeForm`, after a confirmation if `isDirty`. */
export function useDiscardConfirmation(
  isDirty: boolean,
): (closeForm: () => void) => Promise<void> {
  const {requestConfirmation} = useDialogs();
  const [confirmDiscard] = useExclusiveAction(async (closeForm: () => void) => {
    const isAllowed =
      !isDirty ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: "What you typed won't be saved.",
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isAllowed) {
      closeForm();
    }
  });
  return confirmDiscard;
}

/** While `isDirty`, asks before a back button or gesture leaves the screen. */
export function useBackConfirmation(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  usePreventRemove(isDirty, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? confirmDiscard(() => navigation.dispatch(action))
      : navigation.dispatch(action),
  );
}
