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
 * Returns a function that asks before a destructive action. iOS presents one modal at a time, so
 * the function resolves only after the dialog has closed, and must not be called over an open sheet.
 */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
