import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRequest} from '../../api';
import {Dialog} from '../../components';
import {useLinks} from '../../hooks/useLinks';

/** Runs a change only until the appointment's deadline. Afterwards `tooLateDialog` offers a call, so render it. */
export function useDeadlineGuard({
  cancellableUntil,
  provider,
}: Pick<AppointmentRequest, 'cancellableUntil' | 'provider'>) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const [isOpen, setIsOpen] = useState(false);

  function runBeforeDeadline(change: () => void) {
    if (cancellableUntil && Date.now() > Date.parse(cancellableUntil)) {
      setIsOpen(true);
    } else {
      change();
    }
  }

  const tooLateDialog = isOpen && (
    <Dialog
      icon="clock-alert-outline"
      title={t('appointments.cancel.tooLateTitle')}
      message={t('errors.api.cancellation_window_closed')}
      cancelLabel={t('common.actions.close')}
      confirmLabel={t('common.actions.call')}
      onCancel={() => setIsOpen(false)}
      onConfirm={() => {
        setIsOpen(false);
        dial(provider.phone);
      }}
    />
  );

  return {runBeforeDeadline, tooLateDialog};
}
