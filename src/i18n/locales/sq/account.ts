import type {Translation} from '../../types';
import type {account as english} from '../en/account';

export const account: Translation<typeof english> = {};
