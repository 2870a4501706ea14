import {useIsOnline} from '../store/hooks';
import {Button, type ButtonProps} from './Button';
import {ErrorNotice, OfflineNotice} from './Notice';

/** The button that sends a form, under its last `error`. While offline it is disabled with "Needs internet". */
export function SubmitButton({
  error,
  disabled,
  ...buttonProps
}: ButtonProps & {error?: unknown}) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <ErrorNotice error={error} /> : <OfflineNotice />}
      <Button {...buttonProps} disabled={disabled || !isOnline} />
    </>
  );
}
