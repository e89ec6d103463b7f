import {atom, useSetAtom} from 'jotai';

export interface ToastContent {
  tone: 'success' | 'danger';
  message: string;
}

export const toastAtom = atom<ToastContent | null>(null);

/** Returns a function that shows and announces a brief message at the top of the screen. */
export function useToast(): (toast: ToastContent) => void {
  return useSetAtom(toastAtom);
}
