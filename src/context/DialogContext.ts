import {createContext, useContext} from 'react';

export interface ConfirmationOptions {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface LabeledAction {
  label: string;
  onPress(): void;
}

export interface Dialogs {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  showToast(message: string, action?: LabeledAction): void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs requires a DialogContext provider');
  }
  return dialogs;
}
