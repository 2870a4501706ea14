import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useTranslation} from 'react-i18next';
import type {Booking, Service} from '../../api';
import {useFormat} from '../../i18n/format';
import {joinDetails} from '../../utils/text';

type ServiceDetails = Partial<Pick<Service, 'name' | 'priceEur'>> &
  Pick<Service, 'durationMin'>;

export type BookedTime = Pick<
  Booking,
  'start' | 'end' | 'serviceName' | 'priceEur'
>;

export function useServiceSummary() {
  const {t} = useTranslation();
  const {formatDuration, formatPrice} = useFormat();

  /** "30 min · €15" */
  const formatTerms = ({durationMin, priceEur}: ServiceDetails) =>
    joinDetails(formatDuration(durationMin), priceEur && formatPrice(priceEur));

  /** "Check-up · 30 min · €15" */
  const formatService = (service: ServiceDetails) =>
    joinDetails(
      service.name ?? t('booking.service.none'),
      formatTerms(service),
    );

  const formatBookedService = ({
    start,
    end,
    serviceName,
    priceEur,
  }: BookedTime) =>
    formatService({
      name: serviceName,
      priceEur,
      durationMin: differenceInMinutes(end, start),
    });

  return {formatTerms, formatService, formatBookedService};
}
