import type {Translation} from '../../types';
import type {request as english} from '../en/request';

export const request: Translation<typeof english> = {};
