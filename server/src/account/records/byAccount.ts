import {accountNumberField} from '#common/fields';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';

export const accountNumber = required(cells.accountNumber, accountNumberField);
