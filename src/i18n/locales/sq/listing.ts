import type {Translation} from '../../types';
import type {listing as english} from '../en/listing';

export const listing: Translation<typeof english> = {};
