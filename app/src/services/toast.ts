import { createSignal } from './signal';

interface Toast {
  message: string;
  tone: 'good' | 'bad' | 'brand';
}

export const currentToast = createSignal<Toast | null>(null);

export function showToast(message: string, tone: Toast['tone'] = 'good'): void {
  currentToast.set({ message, tone });
}
