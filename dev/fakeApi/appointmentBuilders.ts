import {addDays as addInstantDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {randomUUID} from 'node:crypto';
import type {
  AppointmentRequest,
  Booking,
  Provider,
  Session,
} from '../../src/api/generated';
import {addDays, getToday, toInstant} from '../../src/utils/time';
import {toProviderSummary} from './builders';

const cancellationNoticeMinutes = 120;

export const shiftInstant = (instant: string, minutes: number) =>
  addMinutes(instant, minutes).toISOString();

export const getCancellableUntil = (start: string) =>
  shiftInstant(start, -cancellationNoticeMinutes);

/** The instant of the Kosovo wall time `time`, `dayOffset` days from today. */
export const getInstant = (dayOffset: number, time: string) =>
  toInstant(addDays(getToday(), dayOffset), time);

function buildParties(provider: Provider, patient: Session | undefined) {
  const clinic = provider.kind === 'clinic' ? provider : provider.clinic;
  return {
    id: randomUUID(),
    providerId: provider.id,
    provider: toProviderSummary(provider),
    clinicId: clinic?.id ?? provider.clinicId,
    clinicName: clinic?.name,
    patientUserId: patient?.user.id,
    patientName: patient?.user.displayName ?? 'Faton Shala',
    createdAt: new Date().toISOString(),
  };
}

/** A confirmed booking of 30 minutes, tomorrow at 10:00. Without `patient`, staff entered it. */
export function buildBooking(
  provider: Provider,
  patient?: Session,
  fields: Partial<Booking> = {},
): Booking {
  const start = fields.start ?? getInstant(1, '10:00');
  return {
    ...buildParties(provider, patient),
    start,
    end: shiftInstant(start, 30),
    cancellableUntil: getCancellableUntil(start),
    status: 'confirmed',
    source: patient ? 'online' : 'staff',
    requiresCall: !patient,
    earlierSlotAlert: false,
    ...fields,
  };
}

/** The fields of a request that was accepted for `proposedStart`. */
export function buildAcceptance(
  proposedStart: string,
): Partial<AppointmentRequest> {
  return {
    status: 'accepted',
    proposedStart,
    proposedEnd: shiftInstant(proposedStart, 30),
    cancellableUntil: getCancellableUntil(proposedStart),
  };
}

/** A pending request, or an accepted one if `fields` has a `proposedStart`. */
export function buildRequest(
  provider: Provider,
  patient?: Session,
  fields: Partial<AppointmentRequest> = {},
): AppointmentRequest {
  return {
    ...buildParties(provider, patient),
    fromDate: addDays(getToday(), 1),
    toDate: addDays(getToday(), 5),
    partOfDay: 'any',
    reason: 'Toothache',
    contactPhone: '+38349123456',
    status: 'pending',
    expiresAt: addInstantDays(fields.createdAt ?? Date.now(), 7).toISOString(),
    hasOverlap: false,
    ...(fields.proposedStart && buildAcceptance(fields.proposedStart)),
    ...fields,
  };
}
