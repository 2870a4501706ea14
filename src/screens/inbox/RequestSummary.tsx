import {useTranslation} from 'react-i18next';
import type {AppointmentRequest} from '../../api';
import {Badge, IconText, Notice} from '../../components';
import {useFormat} from '../../i18n/format';
import {countDaysBetween, getToday, toLocalDate} from '../../utils/time';
import {RequestStatusBadge} from '../appointments/StatusBadges';
import {useRequestTime} from '../appointments/useRequestTime';
import {PatientHeading} from './PatientHeading';
import {Quote} from './Quote';
import {useAppointmentNames} from './useAppointmentNames';

/** The content of a request's card, without its actions. */
export function RequestSummary({request}: {request: AppointmentRequest}) {
  const {t} = useTranslation();
  const {formatElapsed} = useFormat();
  const calendarName = useAppointmentNames().findCalendarName(request);
  const {time} = useRequestTime(request);
  const {proposedStart} = request;
  return (
    <>
      <PatientHeading
        appointment={request}
        description={formatElapsed(request.createdAt)}
        badge={<RequestBadge request={request} />}
      />
      <IconText
        icon={
          proposedStart ? 'calendar-check-outline' : 'calendar-month-outline'
        }
        iconColor="link"
        color="text"
        weight="medium">
        {time}
      </IconText>
      {calendarName && (
        <IconText icon="stethoscope" iconColor="link" color="text">
          {calendarName}
        </IconText>
      )}
      <Quote text={request.reason} />
      {request.hasOverlap && (
        <Notice tone="warning" message={t('inbox.overlap')} />
      )}
    </>
  );
}

function RequestBadge({request}: {request: AppointmentRequest}) {
  const {t} = useTranslation();
  const {formatInlineDay} = useFormat();
  if (request.status !== 'pending') {
    return <RequestStatusBadge status={request.status} />;
  }
  const expiryDate = toLocalDate(request.expiresAt);
  return countDaysBetween(getToday(), expiryDate) <= 1 ? (
    <Badge
      tone="warning"
      label={t('inbox.requests.expires', {day: formatInlineDay(expiryDate)})}
    />
  ) : (
    <Badge label={t('inbox.requests.new')} />
  );
}
