import {countOf} from '#common/words';
import {compareBalances} from '../provider/loading/compareBalances';
import {verifyAccounts} from '../provider/operation/verify';
import {openInput} from './openInput';
import {withStorage} from './withStorage';

export async function verifyCommand(file?: string) {
  await withStorage(async storage => {
    let differences = 0;
    if (file) {
      for await (const difference of compareBalances(storage.db.read, await openInput(file))) {
        console.log(difference);
        differences += 1;
      }
      console.log(`Compared the balances with the file: ${countOf(differences, 'difference')}.`);
    }
    const {accounts, faults} = await verifyAccounts(storage, console.log);
    console.log(`Checked ${countOf(accounts, 'account')}: ${countOf(faults, 'fault')}.`);
    process.exitCode = faults + differences > 0 ? 1 : 0;
  });
}
