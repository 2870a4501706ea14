import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Calendar} from '../../api';
import {
  Dialog,
  Header,
  IconButton,
  IconText,
  Notice,
  QueryContent,
  Screen,
  ScrollContent,
  SectionTitle,
  showToast,
  SubmitButton,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {useFieldErrorMessage} from '../../i18n/useErrorMessage';
import type {TabRoutes} from '../../navigation/types';
import {useActiveMembership} from '../../store/hooks';
import {weekdaysFromMonday} from '../../utils/time';
import {CalendarChips} from './CalendarChips';
import {DayCard} from './DayCard';
import {SettingsCard} from './SettingsCard';
import {ScheduleSkeleton} from './skeletons';
import {useScheduleEditor} from './useScheduleEditor';

export function ScheduleScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Schedule'>) {
  const ownProviderId = useActiveMembership()?.providerId;
  const calendars = api.useListCalendarsQuery().data?.items;
  const requestedId = route.params?.providerId;
  const isUnlinked = calendars?.every(
    ({provider}) => provider.id !== requestedId,
  );
  const providerId = requestedId && !isUnlinked ? requestedId : ownProviderId;
  return providerId ? (
    <ScheduleEditor
      calendars={calendars ?? []}
      providerId={providerId}
      onSelectCalendar={id => navigation.setParams({providerId: id})}
    />
  ) : null;
}

interface ScheduleEditorProps {
  calendars: Calendar[];
  providerId: string;
  onSelectCalendar(providerId: string): void;
}

function ScheduleEditor({
  calendars,
  providerId,
  onSelectCalendar,
}: ScheduleEditorProps) {
  const {t} = useTranslation();
  const {formatWeekday} = useFormat();
  const getFieldErrorMessage = useFieldErrorMessage();
  const editor = useScheduleEditor(providerId);
  const {query, change, draft, isDirty} = editor;
  // The calendar to show once the user agrees to discard the draft.
  const [nextProviderId, setNextProviderId] = useState<string>();
  const refusedInterval = draft?.weeklyHours.find(editor.findErrorCode);
  useUnsavedReminder(isDirty);

  function selectCalendar(id: string) {
    if (!isDirty) {
      onSelectCalendar(id);
    } else if (id !== providerId) {
      setNextProviderId(id);
    }
  }

  const discardButton = (
    <IconButton
      icon="undo-variant"
      color="onPrimary"
      label={t('schedule.discard')}
      onPress={() => setNextProviderId(providerId)}
    />
  );
  const footer = isDirty && (
    <>
      {refusedInterval && (
        <Notice
          tone="error"
          message={t('schedule.hours.refused', {
            day: formatWeekday(refusedInterval.weekday),
          })}
        />
      )}
      <SubmitButton
        label={t('common.actions.save')}
        loading={change.isSubmitting}
        error={refusedInterval ? undefined : change.error}
        onPress={editor.save}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('common.tabs.Schedule')}
          actions={isDirty && discardButton}
        />
      }
      footer={footer}>
      <ScrollContent onRefresh={query.refetch}>
        <CalendarChips
          calendars={calendars}
          selectedId={providerId}
          onSelect={selectCalendar}
        />
        <QueryContent query={query} skeleton={<ScheduleSkeleton />}>
          {saved => {
            const schedule = draft ?? saved;
            return (
              <>
                <SettingsCard
                  providerId={providerId}
                  schedule={schedule}
                  onChange={editor.edit}
                />
                <SectionTitle>{t('schedule.hours.title')}</SectionTitle>
                {schedule.weeklyHours.length === 0 && (
                  <Notice tone="warning" message={t('schedule.hours.empty')} />
                )}
                {weekdaysFromMonday.map(weekday => (
                  <DayCard
                    key={weekday}
                    weekday={weekday}
                    weeklyHours={schedule.weeklyHours}
                    getError={interval =>
                      getFieldErrorMessage(editor.findErrorCode(interval))
                    }
                    onChange={weeklyHours => editor.edit({weeklyHours})}
                  />
                ))}
                <IconText centered icon="clock-outline" variant="caption">
                  {t('common.calendar.kosovoTime')}
                </IconText>
              </>
            );
          }}
        </QueryContent>
      </ScrollContent>
      {change.reviewSheet}
      {nextProviderId && (
        <Dialog
          destructive
          icon="file-document-remove-outline"
          title={t('common.forms.discardTitle')}
          message={t('schedule.discardMessage')}
          cancelLabel={t('common.forms.keepEditing')}
          confirmLabel={t('common.forms.discard')}
          onCancel={() => setNextProviderId(undefined)}
          onConfirm={() => {
            editor.discard();
            onSelectCalendar(nextProviderId);
            setNextProviderId(undefined);
          }}
        />
      )}
    </Screen>
  );
}

/** A draft outlives a visit to another screen or profile, so leaving only reminds the user. */
function useUnsavedReminder(isDirty: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (isDirty) {
      return navigation.addListener('blur', () =>
        showToast(t('schedule.unsaved'), 'warning'),
      );
    }
  }, [isDirty, navigation, t]);
}
