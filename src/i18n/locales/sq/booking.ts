import type {Translation} from '../../types';
import type {booking as english} from '../en/booking';

export const booking: Translation<typeof english> = {};
