import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text, Touchable} from '../../components';
import {useFormat} from '../../i18n/format';
import {createStyles, radii, spacing} from '../../theme';
import {capitalize} from '../../utils/text';
import {getDateParts, getToday} from '../../utils/time';

export interface StripDay {
  date: string;
  /** A short line under the day's number, such as "3 free". */
  caption: string;
  isMuted?: boolean;
}

interface DayStripProps {
  days: StripDay[];
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

/** One scrolling line of days that keeps the selected one in view. Its parent has the screen margin. */
export function DayStrip({days, selectedDate, onSelect}: DayStripProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = days.findIndex(({date}) => date === selectedDate);
  // Two earlier days stay visible.
  const offset = (contentWidth / (days.length || 1)) * (selectedIndex - 2);

  useEffect(() => {
    scrollView.current?.scrollTo({x: Math.max(0, offset)});
  }, [offset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setContentWidth}
      style={styles.strip}>
      <View
        role="tablist"
        aria-label={t('booking.slots.days')}
        style={styles.days}>
        {days.map(day => (
          <DayCell
            key={day.date}
            day={day}
            selected={day.date === selectedDate}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface DayCellProps {
  day: StripDay;
  selected: boolean;
  onPress(): void;
}

function DayCell({
  day: {date, caption, isMuted},
  selected,
  onPress,
}: DayCellProps) {
  const {t} = useTranslation();
  const {formatDay, formatShortWeekday} = useFormat();
  const styles = useStyles();
  const {day, weekday} = getDateParts(date);
  const textColor = isMuted ? 'secondary' : 'text';
  const captionColor = isMuted ? 'secondary' : 'success';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={`${formatDay(date)}, ${caption}`}
      onPress={onPress}
      style={[
        styles.day,
        isMuted && styles.muted,
        selected && styles.selected,
      ]}>
      <Text variant="caption" color={selected ? 'onPrimary' : textColor}>
        {date === getToday()
          ? capitalize(t('common.calendar.today'))
          : formatShortWeekday(weekday)}
      </Text>
      <Text variant="heading" color={selected ? 'onPrimary' : textColor}>
        {day}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        color={selected ? 'onPrimary' : captionColor}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin},
  days: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
  },
  day: {
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  muted: {
    borderStyle: 'dashed',
    borderColor: colors.control,
    backgroundColor: colors.background,
  },
  selected: {
    borderStyle: 'solid',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
