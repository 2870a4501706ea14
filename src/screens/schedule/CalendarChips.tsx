import {useTranslation} from 'react-i18next';
import type {Calendar} from '../../api';
import {Chip, ChipStrip} from '../../components';

interface CalendarChipsProps {
  calendars: Calendar[];
  selectedId: string | undefined;
  onSelect(providerId: string): void;
  /** Adds a first chip for all calendars, which is selected while `selectedId` is undefined. */
  onSelectAll?(): void;
}

/** Picks one of a clinic's calendars. It shows nothing when there is only one. */
export function CalendarChips({
  calendars,
  selectedId,
  onSelect,
  onSelectAll,
}: CalendarChipsProps) {
  const {t} = useTranslation();
  if (calendars.length < 2) {
    return null;
  }
  return (
    <ChipStrip>
      {onSelectAll && (
        <Chip
          role="radio"
          label={t('schedule.allCalendars')}
          selected={selectedId === undefined}
          onPress={onSelectAll}
        />
      )}
      {calendars.map(({provider}) => (
        <Chip
          key={provider.id}
          role="radio"
          icon={provider.kind === 'clinic' ? 'hospital-building' : undefined}
          label={provider.name}
          selected={provider.id === selectedId}
          onPress={() => onSelect(provider.id)}
        />
      ))}
    </ChipStrip>
  );
}
