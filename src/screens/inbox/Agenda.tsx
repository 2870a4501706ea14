import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Calendar} from '../../api';
import {
  Button,
  EmptyState,
  QueryContent,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {radii} from '../../theme';
import {toLocalDate} from '../../utils/time';
import {DateHeading} from '../booking/DateHeading';
import {DayStrip, type StripDay} from '../booking/DayStrip';
import {AgendaEntry} from './AgendaEntry';
import {DateButton} from './DateButton';
import {getStripStart, listStripDates} from './stripDates';

interface AgendaProps {
  header: ReactNode;
  calendars: Calendar[];
  /** Undefined selects every calendar. */
  providerId: string | undefined;
}

/** One day's appointments, time off and free gaps in time order. */
export function Agenda({header, calendars, providerId}: AgendaProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormat();
  const navigation = useAppNavigation();
  // Until a day is picked, the agenda follows the clock past midnight.
  const today = toLocalDate(useNow());
  const [pickedDate, setPickedDate] = useState<string>();
  const date = pickedDate ?? today;
  const stripStart = getStripStart(date);
  const query = api.useGetAgendaQuery({date, providerId});
  const countsQuery = api.useListAgendaDaysQuery({
    from: stripStart,
    providerId,
  });

  function toStripDay(stripDate: string): StripDay {
    const day = countsQuery.currentData?.days.find(
      other => other.date === stripDate,
    );
    if (day?.appointmentCount) {
      return {
        date: stripDate,
        caption: t('inbox.agenda.count', {count: day.appointmentCount}),
      };
    }
    return day?.closed
      ? {date: stripDate, caption: t('common.calendar.closed'), isMuted: true}
      : {date: stripDate, caption: '–'};
  }

  const findCalendarName = (id: string) =>
    calendars.length > 1
      ? calendars.find(({provider}) => provider.id === id)?.provider.name
      : undefined;

  const emptyDay = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('inbox.agenda.emptyTitle')}
      hint={t('inbox.agenda.emptyHint')}
      action={{
        label: t('inbox.editHours'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Schedule',
            params: {providerId},
          }),
      }}
    />
  );

  return (
    <ScrollContent
      onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}>
      {header}
      <DayStrip
        days={listStripDates(stripStart).map(toStripDay)}
        selectedDate={date}
        onSelect={setPickedDate}
      />
      <DateHeading title={formatDay(date)}>
        {stripStart !== today && (
          <Button
            compact
            variant="text"
            label={t('inbox.agenda.today')}
            onPress={() => setPickedDate(undefined)}
          />
        )}
        <DateButton value={date} onChange={setPickedDate} />
      </DateHeading>
      <QueryContent query={query} skeleton={<AgendaSkeleton />}>
        {({items}) =>
          items.length === 0
            ? emptyDay
            : items.map((item, index) => (
                <AgendaEntry
                  key={index}
                  item={item}
                  calendarName={findCalendarName(item.providerId)}
                />
              ))
        }
      </QueryContent>
    </ScrollContent>
  );
}

function AgendaSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: 5}, (_, index) => (
        <SkeletonBlock key={index} height={72} radius={radii.card} />
      ))}
    </Skeleton>
  );
}
