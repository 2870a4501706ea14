import type {Translation} from '../../types';
import type {clinic as english} from '../en/clinic';

export const clinic: Translation<typeof english> = {};
