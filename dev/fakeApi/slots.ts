import type {Provider, Slot, SlotDays} from '../../src/api/generated';
import {
  addDays,
  getDateParts,
  getToday,
  toInstant,
  toLocalDate,
} from '../../src/utils/time';
import {shiftInstant} from './appointmentBuilders';
import {isFuture} from './appointmentRules';
import {FakeProblem} from './FakeApi';
import type {FakeState} from './state';

const dayCount = 14;
const minimumNoticeMinutes = 60;

export interface SlotQuery {
  provider: Provider;
  forStaff: boolean;
  /** Defaults to the slot length. */
  durationMin?: number;
  /** A booking that is being moved does not conflict with itself. */
  movedBookingId?: string;
}

function isOffered({start, end}: Slot, forStaff: boolean) {
  return forStaff
    ? isFuture(end)
    : isFuture(shiftInstant(start, -minimumNoticeMinutes)) &&
        toLocalDate(start) < addDays(getToday(), dayCount);
}

const listHours = ({weeklyHours}: Provider, date: string) =>
  weeklyHours.filter(({weekday}) => weekday === getDateParts(date).weekday);

/** The slots of `date`, whether booked or free. The fake has no blocked dates. */
function listOfferedSlots(query: SlotQuery, date: string): Slot[] {
  const {provider, forStaff, durationMin = provider.slotMinutes} = query;
  const slots: Slot[] = [];
  for (const hours of listHours(provider, date)) {
    const lastStart = shiftInstant(toInstant(date, hours.end), -durationMin);
    let start = toInstant(date, hours.start);
    while (start <= lastStart) {
      slots.push({start, end: shiftInstant(start, durationMin)});
      start = shiftInstant(start, provider.slotMinutes);
    }
  }
  return slots.filter(slot => isOffered(slot, forStaff));
}

function isBooked(state: FakeState, query: SlotQuery, slot: Slot) {
  return state.bookings.some(
    booking =>
      booking.providerId === query.provider.id &&
      booking.id !== query.movedBookingId &&
      booking.status === 'confirmed' &&
      Date.parse(booking.start) < Date.parse(slot.end) &&
      Date.parse(booking.end) > Date.parse(slot.start),
  );
}

function checkBookingsEnabled({provider, forStaff}: SlotQuery) {
  if (!provider.bookingsEnabled && !forStaff) {
    throw new FakeProblem(422, 'bookings_disabled');
  }
}

export function listSlotDays(
  state: FakeState,
  query: SlotQuery,
  fromDate = getToday(),
): SlotDays {
  checkBookingsEnabled(query);
  const dates = Array.from({length: dayCount}, (_, index) =>
    addDays(fromDate, index),
  );
  return {
    days: dates.map(date => ({
      date,
      closed: listHours(query.provider, date).length === 0,
      slots: listOfferedSlots(query, date).filter(
        slot => !isBooked(state, query, slot),
      ),
    })),
  };
}

/** Returns the free slot at `start`, or throws the server's problem. */
export function checkSlot(
  state: FakeState,
  query: SlotQuery,
  start: string,
): Slot {
  checkBookingsEnabled(query);
  const slot = listOfferedSlots(query, toLocalDate(start)).find(
    candidate => Date.parse(candidate.start) === Date.parse(start),
  );
  if (!slot) {
    throw new FakeProblem(422, 'slot_not_offered');
  }
  if (isBooked(state, query, slot)) {
    throw new FakeProblem(409, 'conflict');
  }
  return slot;
}
