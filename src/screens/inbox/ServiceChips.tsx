import {useTranslation} from 'react-i18next';
import type {Service} from '../../api';
import {Chip, ChipStrip} from '../../components';
import {useFormat} from '../../i18n/format';
import {joinDetails} from '../../utils/text';

interface ServiceChipsProps {
  services: Service[];
  selectedId: string | undefined;
  onSelect(serviceId: string | undefined): void;
}

export function ServiceChips({
  services,
  selectedId,
  onSelect,
}: ServiceChipsProps) {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  return services.length > 0 ? (
    <ChipStrip>
      <Chip
        role="radio"
        label={t('booking.service.none')}
        selected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {services.map(({id, name, durationMin}) => (
        <Chip
          key={id}
          role="radio"
          label={joinDetails(name, formatDuration(durationMin))}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipStrip>
  ) : null;
}
