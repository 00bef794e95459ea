import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from '../../hooks/useConfirmation';
import { useUserChangeListener } from '../../hooks/useUserChangeListener';
import { ConfirmationDialog } from './ConfirmationDialog';

interface ConfirmationRequest {
  id: number;
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Renders the app's one confirmation dialog, which `useConfirmation` opens. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  // A dialog must not outlive the account that it is about.
  useUserChangeListener(() => setRequest(null));

  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        setRequest(previous => ({ id: (previous?.id ?? 0) + 1, options, resolve }));
      }),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request !== null && (
        <ConfirmationDialog key={request.id} {...request.options} onHidden={resolveRequest} />
      )}
    </ConfirmationContext>
  );
}
