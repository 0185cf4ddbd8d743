import {z} from 'zod';
import {accountNumberField} from '#common/fields';

export const byAccountNumber = z.object({number: accountNumberField});
