import type {Translation} from '../../types';
import type {appointments as english} from '../en/appointments';

export const appointments: Translation<typeof english> = {};
