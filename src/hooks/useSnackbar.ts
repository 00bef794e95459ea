import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (options: SnackbarOptions) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a function that shows a message for a few seconds, replacing the previous one. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}
