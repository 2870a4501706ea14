import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, getErrorCode, type BlockedDate} from '../../api';
import {
  Button,
  Card,
  Dialog,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  ProviderRow,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/hooks';
import {joinDetails} from '../../utils/text';
import {RowsSkeleton} from './skeletons';

export function TimeOffScreen({route, navigation}: ScreenProps<'TimeOff'>) {
  const {providerId} = route.params;
  const {t} = useTranslation();
  const query = api.useListBlockedDatesQuery({id: providerId});
  const calendars = api.useListCalendarsQuery().data?.items ?? [];
  const provider = calendars.find(
    calendar => calendar.provider.id === providerId,
  )?.provider;
  const [timeOffToRemove, setTimeOffToRemove] = useState<BlockedDate>();

  return (
    <Screen
      header={<Header title={t('schedule.timeOff.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('schedule.timeOff.add')}
          onPress={() => navigation.navigate('TimeOffForm', {providerId})}
        />
      }>
      <ScrollContent onRefresh={query.refetch}>
        <Card list>
          {provider && calendars.length > 1 && (
            <ProviderRow provider={provider} />
          )}
          <ListRow
            icon="flag-outline"
            title={t('schedule.holidays.title')}
            description={t('schedule.holidays.hint')}
            onPress={() => navigation.navigate('Holidays', {providerId})}
          />
        </Card>
        <QueryContent query={query} skeleton={<RowsSkeleton rowCount={3} />}>
          {({items}) =>
            items.length === 0 ? (
              <EmptyState
                icon="beach"
                title={t('schedule.timeOff.emptyTitle')}
                hint={t('schedule.timeOff.emptyHint')}
              />
            ) : (
              <Card list>
                {items.map(timeOff => (
                  <TimeOffRow
                    key={timeOff.id}
                    timeOff={timeOff}
                    onRemove={() => setTimeOffToRemove(timeOff)}
                  />
                ))}
              </Card>
            )
          }
        </QueryContent>
      </ScrollContent>
      {timeOffToRemove && (
        <RemoveDialog
          timeOff={timeOffToRemove}
          onClose={() => setTimeOffToRemove(undefined)}
        />
      )}
    </Screen>
  );
}

function TimeOffRow({
  timeOff,
  onRemove,
}: {
  timeOff: BlockedDate;
  onRemove(): void;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {fromDate, toDate, start, end, reason} = timeOff;
  const dates = useFormat().formatDateRange(fromDate, toDate);
  return (
    <ListRow
      icon={start ? 'clock-remove-outline' : 'calendar-remove-outline'}
      title={dates}
      description={joinDetails(
        start ? `${start}–${end}` : t('schedule.timeOff.allDay'),
        reason,
      )}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('schedule.timeOff.removeDates', {dates})}
          disabled={!isOnline}
          onPress={onRemove}
        />
      }
    />
  );
}

function RemoveDialog({
  timeOff,
  onClose,
}: {
  timeOff: BlockedDate;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const dates = useFormat().formatDateRange(timeOff.fromDate, timeOff.toDate);
  const [deleteBlockedDate, {isLoading, error}] =
    api.useDeleteBlockedDateMutation();

  async function removeTimeOff() {
    const result = await deleteBlockedDate({
      id: timeOff.providerId,
      blockedDateId: timeOff.id,
    });
    // A colleague, or an attempt whose response was lost, may have removed it.
    if (!result.error || getErrorCode(result.error) === 'not_found') {
      onClose();
    }
  }

  return (
    <Dialog
      destructive
      icon="trash-can-outline"
      title={t('schedule.timeOff.removeTitle')}
      message={t('schedule.timeOff.removeMessage', {dates})}
      confirmLabel={t('schedule.timeOff.remove')}
      isSubmitting={isLoading}
      error={error}
      onConfirm={removeTimeOff}
      onCancel={onClose}
    />
  );
}
