import type {Translation} from '../../types';
import type {inbox as english} from '../en/inbox';

export const inbox: Translation<typeof english> = {};
