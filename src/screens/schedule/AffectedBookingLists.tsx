import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../api';
import {Button, ListRow, Text} from '../../components';
import {useFormat} from '../../i18n/format';
import {CallButton} from '../inbox/CallButton';
import {useAppointmentNames} from '../inbox/useAppointmentNames';
import {CheckboxRow} from './CheckboxRow';

interface ChecklistProps {
  bookings: Booking[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function Checklist({bookings, selectedIds, onChange}: ChecklistProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();
  return (
    <View>
      <Text variant="small" color="secondary">
        {t('schedule.affected.hint')}
      </Text>
      {bookings.map(booking => {
        const isSelected = selectedIds.includes(booking.id);
        return (
          <CheckboxRow
            key={booking.id}
            checked={isSelected}
            title={getVisitorName(booking)}
            description={formatDateTime(booking.start)}

            onPress={() =>
              onChange(
                isSelected
                  ? selectedIds.filter(id => id !== booking.id)
                  : [...selectedIds, booking.id],
              )
            }
          />
        );
      })}
      {bookings.length > 1 &&
        bookings.some(({id}) => !selectedIds.includes(id)) && (
          <Button
            compact
            variant="tonal"
            label={t('schedule.affected.selectAll')}
            onPress={() =>
              onChange([...selectedIds, ...bookings.map(({id}) => id)])
            }
          />
        )}
    </View>
  );
}

export function CallList({bookings}: {bookings: Booking[]}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();
  return (
    <View>
      <Text variant="small" color="secondary">
        {t('schedule.affected.callHint')}
      </Text>
      {bookings.map(booking => (
        <ListRow
          key={booking.id}
          title={getVisitorName(booking)}
          description={formatDateTime(booking.start)}
          trailing={<CallButton appointment={booking} />}
        />
      ))}
    </View>
  );
}
