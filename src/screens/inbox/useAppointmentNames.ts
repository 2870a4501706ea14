import {useTranslation} from 'react-i18next';
import type {Booking} from '../../api';
import {useActiveMembership} from '../../store/hooks';

/** What a booking and a request have in common. */
export type Appointment = Pick<
  Booking,
  'patientName' | 'attendeeName' | 'contactPhone' | 'provider'
>;

export function useAppointmentNames() {
  const {t} = useTranslation();
  const isManager = useActiveMembership()?.role === 'clinicManager';
  return {
    /** The person who attends. */
    getVisitorName: ({attendeeName, patientName}: Appointment) =>
      attendeeName ?? patientName ?? t('inbox.deletedPatient'),
    /** The account holder, if they act for a child or relative. */
    describeArranger: ({attendeeName, patientName}: Appointment) =>
      attendeeName && patientName && t('inbox.arrangedBy', {name: patientName}),
    /** Only a manager sees several calendars. */
    findCalendarName: ({provider}: Appointment) =>
      isManager ? provider.name : undefined,
  };
}
