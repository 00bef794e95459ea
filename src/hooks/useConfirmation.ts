import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/**
 * Returns a function that asks before a destructive action and resolves with the answer. Do not
 * call it while a sheet is open, because iOS shows one modal at a time.
 */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
