import { create } from 'zustand';
import { getErrorMessage } from '../../api/apiError';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** The mounted OverlayHosts. Only the last one renders. */
  hostIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  hostIds: [],
}));

export function showToast(message: string, action?: Toast['action']): void {
  useOverlayStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

/** Shows a dialog, and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useOverlayStore.getState().confirmation?.resolve(false);
  return new Promise(resolve =>
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}
