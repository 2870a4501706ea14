import type {Translation} from '../../types';
import type {search as english} from '../en/search';

export const search: Translation<typeof english> = {};
