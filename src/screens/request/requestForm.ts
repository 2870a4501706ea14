import type {z} from 'zod';
import type {User} from '../../api';
import {requestInputSchema} from '../../api/schemas.generated';
import {addDays, getToday} from '../../utils/time';
import {contactSchema, getDefaultContact} from '../booking/contactForm';

const {fromDate, toDate, partOfDay, reason, contactPhone} =
  requestInputSchema.shape;

export const requestFormSchema = contactSchema.safeExtend({
  fromDate,
  toDate,
  partOfDay,
  reason,
  contactPhone: contactPhone.trim().min(1),
});

export type RequestFormValues = z.infer<typeof requestFormSchema>;

/** Prefers any time in the week from tomorrow. */
export const getDefaultRequest = (
  user: User | undefined,
): RequestFormValues => ({
  ...getDefaultContact(user),
  fromDate: addDays(getToday(), 1),
  toDate: addDays(getToday(), 7),
  partOfDay: 'any',
  reason: '',
});
