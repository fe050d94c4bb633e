import { atom, useSetAtom } from 'jotai';

import { UserFacingError } from '@niyam/core/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const toastAtom = atom<Toast | null>(null);
export const pendingConfirmationAtom = atom<PendingConfirmation | null>(null);

const requestConfirmationAtom = atom(
  null,
  (_get, set, confirmation: Confirmation) =>
    new Promise<boolean>((resolve) => set(pendingConfirmationAtom, { ...confirmation, resolve })),
);

export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

/** The promise resolves once the dialog has closed, because iOS cannot present a modal while another is closing. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  return useSetAtom(requestConfirmationAtom);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'That didn’t work. Please try again.';
}
