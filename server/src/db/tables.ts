import type {AccountTables} from '../accounts/tables';
import type {AddOnTables} from '../addOns/tables';
import type {AppointmentTables} from '../appointments/tables';
import type {AuthTables} from '../auth/tables';
import type {AutopayTables} from '../autopay/tables';
import type {CardTables} from '../cards/tables';
import type {CenterTables} from '../centers/tables';
import type {ChatTables} from '../chat/tables';
import type {ContactTables} from '../contact/tables';
import type {EquipmentTables} from '../equipment/tables';
import type {ExportTables} from '../exports/tables';
import type {HelpTables} from '../help/tables';
import type {StatementTables} from '../ledger/statementRow';
import type {LedgerTables} from '../ledger/tables';
import type {NotificationTables} from '../notifications/tables';
import type {OutageTables} from '../outages/tables';
import type {PaymentTables} from '../payments/tables';
import type {ProfileTables} from '../profile/tables';
import type {UsageTables} from '../usage/tables';

/** Dates are strings, instants are epoch milliseconds, flags are 0 or 1, and JSON is text. */
export interface Tables
  extends
    AccountTables,
    AuthTables,
    CardTables,
    LedgerTables,
    NotificationTables,
    PaymentTables,
    StatementTables,
    UsageTables,
    OutageTables,
    EquipmentTables,
    HelpTables,
    AppointmentTables,
    CenterTables,
    AddOnTables,
    ContactTables,
    ChatTables,
    ProfileTables,
    ExportTables,
    AutopayTables {
  migrations: {name: string};
}
