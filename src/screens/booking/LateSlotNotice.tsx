import {useTranslation} from 'react-i18next';
import type {Slot} from '../../api';
import {Notice} from '../../components';
import {useNow} from '../../hooks/useNow';

// Only for this warning: the server decides, and a booking carries its own deadline.
const cancellationNoticeMs = 2 * 60 * 60 * 1000;

/** Warns that a booking in `slot` could not be cancelled, and shows nothing for a later slot. */
export function LateSlotNotice({slot}: {slot: Slot}) {
  const {t} = useTranslation();
  const isLate = Date.parse(slot.start) - useNow() < cancellationNoticeMs;
  return isLate ? (
    <Notice tone="warning" message={t('booking.confirm.notCancellable')} />
  ) : null;
}
