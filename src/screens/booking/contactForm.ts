import {z} from 'zod';
import type {User} from '../../api';
import {bookingInputSchema} from '../../api/schemas.generated';
import {formatPhone} from '../../utils/text';

/** The fields that a booking and a request share. */
export const contactSchema = z
  .object({
    contactPhone: bookingInputSchema.shape.contactPhone.unwrap(),
    isForSomeoneElse: z.boolean(),
    attendeeName: z.string(),
  })
  .superRefine(({isForSomeoneElse, attendeeName}, context) => {
    // A hidden field must not block the form.
    if (!isForSomeoneElse) {
      return;
    }
    const name = attendeeName.trim();
    if (
      !name ||
      !bookingInputSchema.shape.attendeeName.safeParse(name).success
    ) {
      context.addIssue({
        code: 'custom',
        path: ['attendeeName'],
        message: name ? 'too_long' : 'required',
      });
    }
  });

export type ContactValues = z.infer<typeof contactSchema>;

export const getDefaultContact = (user: User | undefined): ContactValues => ({
  contactPhone: formatPhone(user?.lastContactPhone ?? ''),
  isForSomeoneElse: false,
  attendeeName: '',
});

/** Converts form values to the API's fields, which have no `isForSomeoneElse`. */
export function toApiFields<Values extends ContactValues>({
  isForSomeoneElse,
  attendeeName,
  ...fields
}: Values) {
  return {
    ...fields,
    attendeeName: isForSomeoneElse ? attendeeName.trim() : undefined,
  };
}
