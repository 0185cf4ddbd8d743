export {DAYS_BEFORE_DUE} from '../ledger/reminderTimes';
