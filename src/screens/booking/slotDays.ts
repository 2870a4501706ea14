import {getErrorCode, type SlotDay} from '../../api';

const noon = '12:00';

/** `time` is `HH:MM`. */
export const getPartOfDay = (time: string) =>
  time < noon ? 'morning' : 'afternoon';

export const listSlots = (days: SlotDay[] | undefined) =>
  days?.flatMap(day => day.slots) ?? [];

/** Removes the slot at `start`, which a booking that is being moved already has. */
export const omitSlot = (days: SlotDay[], start: string | undefined) =>
  days.map(day => ({
    ...day,
    slots: day.slots.filter(slot => slot.start !== start),
  }));

/** Whether a write failed because its slot is no longer free. */
export function isSlotGone(error: unknown): boolean {
  return ['conflict', 'slot_not_offered'].includes(getErrorCode(error));
}
