import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AgendaItem} from '../../api';
import {Card, Icon, ListRow, Touchable} from '../../components';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {createStyles, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {toLocalTime} from '../../utils/time';
import {AcceptedRequestRow, BookingRow} from './AppointmentRows';
import {TimedRow} from './TimedRow';

interface AgendaEntryProps {
  item: AgendaItem;
  /** Given when the agenda can show several calendars. */
  calendarName: string | undefined;
}

export function AgendaEntry({item, calendarName}: AgendaEntryProps) {
  const styles = useStyles();
  const {booking, request, start, end} = item;
  if (item.kind === 'gap') {
    return <Gap item={item} calendarName={calendarName} />;
  }
  if (item.kind === 'blocked') {
    return <TimeOff item={item} calendarName={calendarName} />;
  }
  return (
    <Card style={styles.card}>
      {booking && <BookingRow booking={booking} />}
      {request && <AcceptedRequestRow {...{request, start, end}} />}
    </Card>
  );
}

function Gap({item: {providerId, start, end}, calendarName}: AgendaEntryProps) {
  const {t} = useTranslation();
  const {formatTimeRange} = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <Touchable
      role="button"
      aria-label={joinDetails(
        t('inbox.agenda.bookGap', {time: formatTimeRange(start, end)}),
        calendarName,
      )}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('StaffBookingForm', {providerId, start})
      }
      style={[styles.outline, styles.gap]}>
      <TimedRow
        start={start}
        end={end}
        dividerColor="success"
        title={t('inbox.agenda.free')}
        details={[calendarName ?? t('inbox.agenda.freeHint')]}
        trailing={
          <Icon
            name="plus-circle-outline"
            size={24}
            color={isOnline ? 'link' : 'control'}
          />
        }
      />
    </Touchable>
  );
}

function TimeOff({item: {start, end, reason}, calendarName}: AgendaEntryProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t('inbox.agenda.timeOff');
  const isAllDay = toLocalTime(start) === toLocalTime(end);
  return (
    <View accessible style={styles.outline}>
      {isAllDay ? (
        <ListRow
          icon="calendar-remove-outline"
          title={joinDetails(title, t('schedule.timeOff.allDay'))}
          description={joinDetails(reason, calendarName)}
        />
      ) : (
        <TimedRow
          start={start}
          end={end}
          dividerColor="control"
          title={title}
          details={[reason, calendarName]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingVertical: spacing.gap},
  outline: {
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  gap: {borderStyle: 'dashed', borderColor: colors.control},
}));
