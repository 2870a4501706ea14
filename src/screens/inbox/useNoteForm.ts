import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {cancellationInputSchema} from '../../api/schemas.generated';
import {createResolver} from '../../utils/forms';

const noteSchema = cancellationInputSchema.shape.note.unwrap();

export const noteLimit = noteSchema.maxLength;

/** A form whose one field is the note that staff send to a patient. */
export function useNoteForm({
  isRequired,
  defaultNote = '',
}: {
  isRequired: boolean;
  defaultNote?: string;
}) {
  const note = noteSchema.trim().min(isRequired ? 1 : 0);
  return useForm({
    resolver: createResolver(z.object({note})),
    defaultValues: {note: defaultNote},
  });
}
