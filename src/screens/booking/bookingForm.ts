import type {z} from 'zod';
import {bookingInputSchema} from '../../api/schemas.generated';
import {contactSchema} from './contactForm';

export const bookingFormSchema = contactSchema.safeExtend({
  note: bookingInputSchema.shape.note.unwrap(),
});

export type BookingFormValues = z.infer<typeof bookingFormSchema>;
