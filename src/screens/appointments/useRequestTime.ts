import {useTranslation} from 'react-i18next';
import type {AppointmentRequest} from '../../api';
import {useFormat} from '../../i18n/format';
import {joinDetails} from '../../utils/text';

/** Whether `request` is pending, or accepted and not yet over. */
export function isRequestOpen({
  status,
  proposedEnd,
}: AppointmentRequest): boolean {
  return (
    status === 'pending' ||
    (status === 'accepted' && Date.parse(proposedEnd ?? '') > Date.now())
  );
}

/** `preference` is what the patient asked for; `time` is the proposed time, or else that preference. */
export function useRequestTime(request: AppointmentRequest) {
  const {t} = useTranslation();
  const {formatDateRange, formatDateTime} = useFormat();
  const preference = joinDetails(
    formatDateRange(request.fromDate, request.toDate),
    t(`request.partsOfDay.${request.partOfDay}`),
  );
  return {
    preference,
    time: request.proposedStart
      ? formatDateTime(request.proposedStart)
      : preference,
  };
}
