import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Holiday} from '../../api';
import {
  Badge,
  Card,
  Header,
  ListRow,
  Notice,
  QueryContent,
  Screen,
  ScrollContent,
  SubmitButton,
} from '../../components';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {toggleItem} from '../../utils/toggleItem';
import {CheckboxRow} from './CheckboxRow';
import {RowsSkeleton} from './skeletons';
import {useAddTimeOff} from './useAddTimeOff';

export function HolidaysScreen({route}: ScreenProps<'Holidays'>) {
  const {providerId} = route.params;
  const {t} = useTranslation();
  const {formatFullDate} = useFormat();
  const query = api.useListHolidaysQuery();
  const timeOff =
    api.useListBlockedDatesQuery({id: providerId}).currentData?.items ?? [];
  const change = useAddTimeOff(providerId);
  const [skippedDates, setSkippedDates] = useState<string[]>([]);

  const getName = ({key}: Holiday) => t(`schedule.holidays.names.${key}`);
  const isBlocked = ({date}: Holiday) =>
    timeOff.some(
      ({fromDate, toDate, start}) =>
        !start && fromDate <= date && date <= toDate,
    );
  const selectedHolidays = (query.currentData?.items ?? []).filter(
    holiday => !isBlocked(holiday) && !skippedDates.includes(holiday.date),
  );

  const blockHolidays = () =>
    change.addTimeOff(
      selectedHolidays.map(holiday => ({
        fromDate: holiday.date,
        toDate: holiday.date,
        reason: getName(holiday),
      })),
    );

  function renderHoliday(holiday: Holiday) {
    const {date} = holiday;
    const texts = {title: getName(holiday), description: formatFullDate(date)};
    if (isBlocked(holiday)) {
      return (
        <ListRow
          key={date}
          {...texts}
          badge={
            <Badge tone="neutral" label={t('schedule.holidays.blocked')} />
          }
        />
      );
    }
    return (
      <CheckboxRow
        key={date}
        {...texts}
        checked={selectedHolidays.includes(holiday)}
        onPress={() => setSkippedDates(toggleItem(skippedDates, date))}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('schedule.holidays.title')} />}
      footer={
        selectedHolidays.length > 0 && (
          <SubmitButton
            label={t('schedule.holidays.block', {
              count: selectedHolidays.length,
            })}
            loading={change.isSubmitting}
            error={change.error}
            onPress={blockHolidays}
          />
        )
      }>
      <ScrollContent>
        <QueryContent query={query} skeleton={<RowsSkeleton rowCount={8} />}>
          {({items}) => <Card list>{items.map(renderHoliday)}</Card>}
        </QueryContent>
        <Notice message={t('schedule.holidays.movable')} />
      </ScrollContent>
      {change.reviewSheet}
    </Screen>
  );
}
