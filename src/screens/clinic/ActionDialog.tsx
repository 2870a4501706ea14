import {useState} from 'react';
import {Dialog, showToast, type DialogProps} from '../../components';

interface ActionDialogProps extends Omit<
  DialogProps,
  'error' | 'isSubmitting' | 'onCancel' | 'onConfirm'
> {
  /** Starts the mutation, and resolves to its result. */
  action(): Promise<{error?: unknown}>;
  successMessage: string;
  onSuccess?(): void;
  onClose(): void;
}

/** Asks before a mutation. It stays open with the error if the mutation fails. */
export function ActionDialog({
  action,
  successMessage,
  onSuccess,
  onClose,
  ...dialogProps
}: ActionDialogProps) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction() {
    setIsSubmitting(true);
    const result = await action();
    setIsSubmitting(false);
    setError(result.error);
    if (!result.error) {
      onClose();
      showToast(successMessage);
      onSuccess?.();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      isSubmitting={isSubmitting}
      error={error}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}
