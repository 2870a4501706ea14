import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot, SlotDay} from '../../api';
import {
  Card,
  EmptyState,
  IconText,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {radii, spacing} from '../../theme';
import {getToday, toLocalDate} from '../../utils/time';
import {DateHeading} from './DateHeading';
import {DayStrip, type StripDay} from './DayStrip';
import {SlotGrid} from './SlotGrid';

interface SlotPickerProps {
  days: SlotDay[];
  selectedStart: string | undefined;
  /** Receives undefined when the user moves to another day. */
  onSelect(slot: Slot | undefined): void;
  /** Replaces the picker if no day has a slot. */
  empty: ReactElement;
  /** A control beside the month's name. */
  headingAction?: ReactNode;
}

/** A strip of days over the slots of one day. It opens on the first day that has a slot. */
export function SlotPicker({
  days,
  selectedStart,
  onSelect,
  empty,
  headingAction,
}: SlotPickerProps) {
  const {t} = useTranslation();
  const {formatMonth, formatShortDateTime} = useFormat();
  const [pickedDate, setPickedDate] = useState<string>();
  const firstFreeDay = days.find(({slots}) => slots.length > 0);
  const firstSlot = firstFreeDay?.slots[0];
  if (!firstFreeDay || !firstSlot) {
    return empty;
  }
  const shownDate = selectedStart ? toLocalDate(selectedStart) : pickedDate;
  const day = days.find(({date}) => date === shownDate) ?? firstFreeDay;

  function selectDate(date: string) {
    if (date !== day.date) {
      setPickedDate(date);
      onSelect(undefined);
    }
  }

  function toStripDay({date, closed, slots}: SlotDay): StripDay {
    if (slots.length > 0) {
      return {date, caption: t('booking.slots.free', {count: slots.length})};
    }
    // Today's slots also run out because the day passes.
    const fullCaption = t(
      `booking.slots.${date === getToday() ? 'over' : 'full'}`,
    );
    return {
      date,
      isMuted: true,
      caption: closed ? t('common.calendar.closed') : fullCaption,
    };
  }

  return (
    <>
      <DateHeading title={formatMonth(day.date)}>{headingAction}</DateHeading>
      <DayStrip
        days={days.map(toStripDay)}
        selectedDate={day.date}
        onSelect={selectDate}
      />
      {day.slots.length > 0 ? (
        <SlotGrid
          slots={day.slots}
          selectedStart={selectedStart}
          onSelect={onSelect}
        />
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t(`booking.slots.${day.closed ? 'closedDay' : 'fullDay'}`)}
          action={{
            label: t('booking.slots.firstFree', {
              time: formatShortDateTime(firstSlot.start),
            }),
            onPress() {
              setPickedDate(firstFreeDay.date);
              onSelect(firstSlot);
            },
          }}
        />
      )}
      <IconText centered icon="clock-outline" variant="caption">
        {t('common.calendar.kosovoTime')}
      </IconText>
    </>
  );
}

const renderBlocks = (
  count: number,
  props: Parameters<typeof SkeletonBlock>[0],
) =>
  Array.from({length: count}, (_, index) => (
    <SkeletonBlock key={index} {...props} />
  ));

export function SlotPickerSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={24} />
      <View style={styles.days}>
        {renderBlocks(7, {width: 64, height: 86, radius: radii.control})}
      </View>
      <Card>
        <SkeletonBlock width={110} height={22} />
        <View style={styles.slots}>
          {renderBlocks(9, {width: '31%', height: 44})}
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    gap: spacing.small,
    marginRight: -spacing.margin,
    overflow: 'hidden',
  },
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.small,
  },
});
