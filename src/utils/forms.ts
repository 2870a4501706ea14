import {zodResolver} from '@hookform/resolvers/zod';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {isApiError, type FieldErrorCode} from '../api';

const lowerBoundCodes: Record<string, FieldErrorCode> = {
  string: 'too_short',
  array: 'too_few',
};
const upperBoundCodes: Record<string, FieldErrorCode> = {
  string: 'too_long',
  array: 'too_many',
};

function getIssueCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'too_small':
      return lowerBoundCodes[issue.origin] ?? 'out_of_range';
    case 'too_big':
      return upperBoundCodes[issue.origin] ?? 'out_of_range';
    case 'invalid_format':
      return issue.format === 'email' ? 'invalid_email' : 'invalid';
    default:
      return 'invalid';
  }
}

/** A resolver whose messages are the server's field error codes, so that one function translates both. */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
) {
  return zodResolver(schema, {error: getIssueCode});
}

/** Shows the server's field errors on `form`. Returns false if `error` names none of its fields. */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const fieldErrors = isApiError(error) ? error.fieldErrors : [];
  const knownErrors = fieldErrors.filter(
    ({field}) => form.getValues(field as Path<Values>) !== undefined,
  );
  knownErrors.forEach(({field, code}, index) =>
    form.setError(
      field as Path<Values>,
      {message: code},
      {shouldFocus: index === 0},
    ),
  );
  return knownErrors.length > 0;
}
