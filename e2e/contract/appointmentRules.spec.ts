import {addMinutes} from 'date-fns/addMinutes';
import {
  expect,
  getKosovoDate,
  getKosovoInstant,
  test as base,
} from '../harness';
import {backends, type Practice} from './backends';

const buildBookingInput = (
  {providerId}: Practice,
  dayOffset = 1,
  time = '10:00',
) => ({
  providerId,
  start: getKosovoInstant(dayOffset, time),
});

const sendRequest = ({asPatient, providerId}: Practice) =>
  asPatient('POST', '/requests', {
    providerId,
    fromDate: getKosovoDate(1),
    toDate: getKosovoDate(5),
    partOfDay: 'any',
    reason: 'Toothache',
    contactPhone: '044 123 456',
  });

const getMinutesAhead = (minutes: number) => addMinutes(new Date(), minutes);

for (const [backendName, createPractice] of Object.entries(backends)) {
  const test = base.extend<{practice: Practice}>({
    practice: async ({factory}, provide) =>
      provide(await createPractice(factory)),
  });

  test.describe(backendName, () => {
    test('a booked slot gives a conflict', async ({practice}) => {
      const input = buildBookingInput(practice);
      await practice.asPatient('POST', '/bookings', input);

      expect(await practice.asOtherPatient('POST', '/bookings', input)).toEqual(
        {problem: '409 conflict'},
      );
    });

    test('a cancelled booking frees its slot', async ({practice}) => {
      const input = buildBookingInput(practice);
      const {id} = await practice.asPatient('POST', '/bookings', input);
      await practice.asPatient('PATCH', `/bookings/${id}/cancel`, {});

      expect(
        await practice.asOtherPatient('POST', '/bookings', input),
      ).toMatchObject({status: 'confirmed'});
    });

    test('a start between slots is not offered', async ({practice}) => {
      const input = buildBookingInput(practice, 1, '10:10');

      expect(await practice.asPatient('POST', '/bookings', input)).toEqual({
        problem: '422 slot_not_offered',
      });
    });

    test('a retry with the same key returns the first booking', async ({
      practice,
    }) => {
      const input = buildBookingInput(practice);
      const {id} = await practice.asPatient('POST', '/bookings', input, 'key');

      expect(
        await practice.asPatient('POST', '/bookings', input, 'key'),
      ).toMatchObject({id, status: 'confirmed'});
    });

    test('a move to a booked slot gives a conflict and keeps the old time', async ({
      practice,
    }) => {
      const booking = await practice.asPatient(
        'POST',
        '/bookings',
        buildBookingInput(practice, 1),
      );
      const {start} = await practice.asOtherPatient(
        'POST',
        '/bookings',
        buildBookingInput(practice, 2),
      );

      const outcome = await practice.asPatient(
        'PATCH',
        `/bookings/${booking.id}/reschedule`,
        {start},
      );

      expect(outcome).toEqual({problem: '409 conflict'});
      expect(
        await practice.asPatient('GET', `/bookings/${booking.id}`),
      ).toMatchObject({start: booking.start});
    });

    test('an eleventh future booking is refused', async ({practice}) => {
      for (let dayOffset = 1; dayOffset <= 10; dayOffset++) {
        await practice.insertBooking(getKosovoInstant(dayOffset, '10:00'));
      }

      expect(
        await practice.asPatient(
          'POST',
          '/bookings',
          buildBookingInput(practice, 11),
        ),
      ).toEqual({problem: '422 booking_limit_reached'});
    });

    test('a fourth pending request is refused', async ({practice}) => {
      await Promise.all([1, 2, 3].map(() => sendRequest(practice)));

      expect(await sendRequest(practice)).toEqual({
        problem: '422 request_limit_reached',
      });
    });

    test('a declined request does not count toward the limit', async ({
      practice,
    }) => {
      const [first] = await Promise.all(
        [1, 2, 3].map(() => sendRequest(practice)),
      );
      await practice.asOwner('PATCH', `/requests/${first?.id}/decline`, {});

      expect(await sendRequest(practice)).toMatchObject({status: 'pending'});
    });

    test('a patient cancels 125 minutes ahead', async ({practice}) => {
      const id = await practice.insertBooking(getMinutesAhead(125));

      expect(
        await practice.asPatient('PATCH', `/bookings/${id}/cancel`, {}),
      ).toMatchObject({status: 'cancelledByPatient'});
    });

    test('a patient cannot cancel 90 minutes ahead', async ({practice}) => {
      const id = await practice.insertBooking(getMinutesAhead(90));

      expect(
        await practice.asPatient('PATCH', `/bookings/${id}/cancel`, {}),
      ).toEqual({problem: '422 cancellation_window_closed'});
    });

    test('a provider cancels 90 minutes ahead only with a note', async ({
      practice,
    }) => {
      const url = `/bookings/${await practice.insertBooking(getMinutesAhead(90))}/cancel`;

      expect(await practice.asOwner('PATCH', url, {})).toEqual({
        problem: '422 validation_failed',
      });
      expect(await practice.asOwner('PATCH', url, {note: 'Ill'})).toMatchObject(
        {status: 'cancelledByProvider'},
      );
    });

    test('an accepted request follows the 2-hour rule', async ({practice}) => {
      const {id} = await sendRequest(practice);
      await practice.asOwner('PATCH', `/requests/${id}/accept`, {
        proposedStart: getMinutesAhead(90),
      });

      expect(
        await practice.asPatient('PATCH', `/requests/${id}/cancel`, {}),
      ).toEqual({problem: '422 cancellation_window_closed'});
    });
  });
}
