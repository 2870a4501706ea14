import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useAppointmentNames, type Appointment} from './useAppointmentNames';

interface CallPatientButtonProps {
  appointment: Appointment;
  /** Shows "Call" beside the icon. */
  labelled?: boolean;
}

/** Dials the patient. It shows nothing if they left no number. */
export function CallPatientButton({
  appointment,
  labelled,
}: CallPatientButtonProps) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const name = useAppointmentNames().getVisitorName(appointment);
  const {contactPhone} = appointment;
  if (!contactPhone) {
    return null;
  }
  const label = t('inbox.callName', {name});
  const callPatient = () => dial(contactPhone);
  return labelled ? (
    <Button
      compact
      variant="tonal"
      icon="phone"
      label={t('common.actions.call')}
      accessibilityLabel={label}
      onPress={callPatient}
    />
  ) : (
    <IconButton tonal icon="phone" label={label} onPress={callPatient} />
  );
}
