import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import type {Calendar} from '../../api';
import {Chip, ChipStrip} from '../../components';

/** How much of the previous chip stays visible beside the selected one. */
const previousChipWidth = 64;

interface CalendarChipsProps {
  calendars: Calendar[];
  selectedId: string | undefined;
  onSelect(providerId: string): void;
  /** Adds a first chip for all calendars, which is selected while `selectedId` is undefined. */
  onSelectAll?(): void;
}

/** Picks one of a clinic's calendars and keeps it in view. It shows nothing when there is only one. */
export function CalendarChips({
  calendars,
  selectedId,
  onSelect,
  onSelectAll,
}: CalendarChipsProps) {
  const {t} = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = offsets[selectedId ?? ''] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedOffset - previousChipWidth),
    });
  }, [selectedOffset]);

  if (calendars.length < 2) {
    return null;
  }
  return (
    <ChipStrip ref={scrollView}>
      {onSelectAll && (
        <Chip
          role="radio"
          label={t('schedule.allCalendars')}
          selected={selectedId === undefined}
          onPress={onSelectAll}
        />
      )}
      {calendars.map(({provider: {id, kind, name}}) => (
        <View
          key={id}
          onLayout={({nativeEvent: {layout}}) =>
            setOffsets(current => ({...current, [id]: layout.x}))
          }>
          <Chip
            role="radio"
            icon={kind === 'clinic' ? 'hospital-building' : undefined}
            label={name}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ChipStrip>
  );
}
