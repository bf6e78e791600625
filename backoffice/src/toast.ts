import {create} from 'zustand';

interface Toast {
  message: string;
  severity: 'success' | 'error';
}

export const useToastStore = create<{toast: Toast | null}>(() => ({
  toast: null,
}));

export function showToast(
  message: string,
  severity: Toast['severity'] = 'success',
): void {
  useToastStore.setState({toast: {message, severity}});
}
