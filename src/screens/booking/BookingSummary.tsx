import type {ComponentProps} from 'react';
import {useFormat} from '../../i18n/format';
import {SummaryCard} from './SummaryCard';
import {useServiceSummary, type BookedTime} from './useServiceSummary';

type CardProps = ComponentProps<typeof SummaryCard>;

interface BookingSummaryProps extends Pick<CardProps, 'withLinks'> {
  booking: BookedTime & Pick<CardProps, 'provider' | 'clinicName'>;
}

export function BookingSummary({booking, withLinks}: BookingSummaryProps) {
  const {formatDateTime} = useFormat();
  const {formatBookedService} = useServiceSummary();
  return (
    <SummaryCard
      title={formatDateTime(booking.start)}
      description={formatBookedService(booking)}
      provider={booking.provider}
      clinicName={booking.clinicName}
      withLinks={withLinks}
    />
  );
}
