import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRequest, Booking} from '../../api';
import {Badge, Icon, Touchable} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {TimedRow} from './TimedRow';
import {useAppointmentNames, type Appointment} from './useAppointmentNames';

interface AppointmentRowProps extends Pick<
  ComponentProps<typeof TimedRow>,
  'start' | 'end' | 'dividerColor' | 'badge'
> {
  appointment: Appointment;
  description: string;
  onPress(): void;
}

function AppointmentRow({
  appointment,
  description,
  onPress,
  ...rowProps
}: AppointmentRowProps) {
  const {getVisitorName, describeArranger, findCalendarName} =
    useAppointmentNames();
  return (
    <Touchable role="button" onPress={onPress}>
      <TimedRow
        {...rowProps}
        title={getVisitorName(appointment)}
        details={[
          description,
          describeArranger(appointment),
          findCalendarName(appointment),
        ]}
        trailing={<Icon name="chevron-right" size={24} color="secondary" />}
      />
    </Touchable>
  );
}

export function BookingRow({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <AppointmentRow
      appointment={booking}
      start={booking.start}
      end={booking.end}
      dividerColor={booking.status === 'confirmed' ? 'accent' : 'border'}
      description={booking.serviceName ?? t(`inbox.sources.${booking.source}`)}
      onPress={() =>
        navigation.navigate('StaffBookingDetail', {bookingId: booking.id})
      }
    />
  );
}

interface AcceptedRequestRowProps {
  request: AppointmentRequest;
  start: string;
  end: string;
}

export function AcceptedRequestRow({
  request,
  ...period
}: AcceptedRequestRowProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <AppointmentRow
      {...period}
      appointment={request}
      dividerColor={request.hasOverlap ? 'warning' : 'accent'}
      description={t('inbox.agenda.acceptedRequest')}
      badge={
        request.hasOverlap && (
          <Badge tone="warning" label={t('inbox.agenda.overlaps')} />
        )
      }
      onPress={() =>
        navigation.navigate('StaffRequestDetail', {requestId: request.id})
      }
    />
  );
}
