import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useNow} from '../../hooks/useNow';

// Only for this warning: the server decides, and a booking carries its own deadline.
const cancellationNoticeMs = 2 * 60 * 60 * 1000;

/** Warns that a booking at `start` could not be cancelled, and shows nothing for a later one. */
export function LateSlotNotice({start}: {start: string}) {
  const {t} = useTranslation();
  const isLate = Date.parse(start) - useNow() < cancellationNoticeMs;
  return isLate ? (
    <Notice tone="warning" message={t('booking.confirm.notCancellable')} />
  ) : null;
}
