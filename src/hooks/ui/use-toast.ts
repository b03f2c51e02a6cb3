import { createContext, use } from 'react';

export interface ToastContent {
  tone: 'success' | 'error';
  message: string;
}

type ShowToast = (toast: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
