import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** An error of the whole form. It is hidden while the button is busy with the next attempt. */
  errorMessage: string | undefined;
}

/** For the footer of a `FormLayout`, where the keyboard covers neither the button nor its error. */
export function SubmitButton({ errorMessage, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      {errorMessage !== undefined && !buttonProps.isBusy && (
        <Notice variant="danger">{errorMessage}</Notice>
      )}
      <Button {...buttonProps} />
    </>
  );
}
