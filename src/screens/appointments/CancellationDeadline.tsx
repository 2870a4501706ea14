import {useTranslation} from 'react-i18next';
import {Text} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useFormat} from '../../i18n/format';

interface CancellationDeadlineProps {
  cancellableUntil: string;
  centered?: boolean;
}

export function CancellationDeadline({
  cancellableUntil,
  centered,
}: CancellationDeadlineProps) {
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const hasPassed = useNow() > Date.parse(cancellableUntil);
  return (
    <Text
      centered={centered}
      variant={centered ? 'small' : 'caption'}
      color="secondary">
      {hasPassed
        ? t('appointments.notCancellable')
        : t('appointments.cancellableUntil', {
            time: formatInlineDateTime(cancellableUntil),
          })}
    </Text>
  );
}
