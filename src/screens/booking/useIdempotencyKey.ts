import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';

/**
 * One key for the life of a form. The server stores a key only on success, so a
 * corrected form can reuse it, and a retry after a lost response creates nothing.
 */
export function useIdempotencyKey(): string {
  const [key] = useState(() => nanoid());
  return key;
}
