import type {Translation} from '../../types';
import type {schedule as english} from '../en/schedule';

export const schedule: Translation<typeof english> = {};
