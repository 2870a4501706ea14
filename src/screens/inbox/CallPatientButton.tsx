import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useAppointmentNames, type Appointment} from './useAppointmentNames';

/** Dials the patient. It shows nothing if they left no number. */
export function CallPatientButton({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const name = useAppointmentNames().getVisitorName(appointment);
  const {contactPhone} = appointment;
  return contactPhone ? (
    <IconButton
      tonal
      icon="phone"
      label={t('inbox.callName', {name})}
      onPress={() => dial(contactPhone)}
    />
  ) : null;
}
