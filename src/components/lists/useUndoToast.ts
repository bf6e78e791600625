import {useDialogs} from '../../context/DialogContext';
import {useAction} from '../../hooks/useAction';
import type {UndoableEdit} from '../../services/lists/itemActions';

/** Returns a stable callback that confirms a list edit in a toast with Undo. */
export function useUndoToast(): (message: string, edit: UndoableEdit) => void {
  const {showToast} = useDialogs();
  const undoEdit = useAction((edit: UndoableEdit) => edit.undo());
  return useAction((message: string, edit: UndoableEdit) =>
    showToast(message, {label: 'Undo', onPress: () => undoEdit(edit)}),
  );
}
