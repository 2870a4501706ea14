import {useTranslation} from 'react-i18next';
import {api, type Schedule} from '../../api';
import {Card, Icon, ListRow, NativePicker, SwitchRow} from '../../components';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';

const slotLengths = [15, 20, 30, 60] satisfies Schedule['slotMinutes'][];

interface SettingsCardProps {
  providerId: string;
  schedule: Schedule;
  onChange(changes: Partial<Schedule>): void;
}

export function SettingsCard({
  providerId,
  schedule,
  onChange,
}: SettingsCardProps) {
  const {t} = useTranslation();
  const formatLength = (minutes: number) =>
    t('schedule.slotMinutes', {minutes});

  function selectSlotLength(value: string) {
    const slotMinutes = slotLengths.find(minutes => String(minutes) === value);
    if (slotMinutes) {
      onChange({slotMinutes});
    }
  }

  return (
    <Card list>
      <SwitchRow
        icon="calendar-check-outline"
        title={t('schedule.bookings')}
        description={t('schedule.bookingsHint')}
        value={schedule.bookingsEnabled}
        onChange={bookingsEnabled => onChange({bookingsEnabled})}
      />
      <SwitchRow
        icon="message-text-outline"
        title={t('schedule.requests')}
        description={t('schedule.requestsHint')}
        value={schedule.requestsEnabled}
        onChange={requestsEnabled => onChange({requestsEnabled})}
      />
      <NativePicker
        label={t('schedule.slotLength')}
        options={slotLengths.map(minutes => ({
          value: String(minutes),
          label: formatLength(minutes),
        }))}
        value={String(schedule.slotMinutes)}
        onChange={selectSlotLength}>
        <ListRow
          icon="timer-outline"
          title={t('schedule.slotLength')}
          description={formatLength(schedule.slotMinutes)}
          trailing={<Icon name="chevron-down" size={24} color="secondary" />}
        />
      </NativePicker>
      <TimeOffRow providerId={providerId} />
    </Card>
  );
}

function TimeOffRow({providerId}: {providerId: string}) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormat();
  const navigation = useAppNavigation();
  const {currentData} = api.useListBlockedDatesQuery({id: providerId});
  const [next, ...later] = currentData?.items ?? [];

  function describeTimeOff() {
    if (!next) {
      return t('schedule.timeOff.hint');
    }
    const dates = formatDateRange(next.fromDate, next.toDate);
    return later.length > 0
      ? t('schedule.timeOff.summary', {dates, count: later.length})
      : dates;
  }

  return (
    <ListRow
      icon="calendar-remove-outline"
      title={t('schedule.timeOff.title')}
      description={describeTimeOff()}
      onPress={() => navigation.navigate('TimeOff', {providerId})}
    />
  );
}
