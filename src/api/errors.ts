import {isAxiosError} from 'axios';
import type {FieldError, Problem, ProblemCode} from './generated';

export type ApiErrorCode = ProblemCode | 'offline';

export interface ApiError {
  code: ApiErrorCode;
  fieldErrors: FieldError[];
}

/** Converts what axios throws. No response, a timeout included, means `offline`. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) {
    return {code: 'internal_error', fieldErrors: []};
  }
  if (!error.response) {
    return {code: 'offline', fieldErrors: []};
  }
  // A proxy's error page has no problem body.
  const problem = error.response.data;
  return {
    code: problem?.code ?? 'internal_error',
    fieldErrors: problem?.errors ?? [],
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'fieldErrors' in error;
}

/** Accepts the `error` of a query or mutation, or what `unwrap()` throws. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return isApiError(error) ? error.code : 'internal_error';
}
