import type {Command} from 'commander';

export function addBankCommands(program: Command): void {
  program.command('bank').description("trade NACHA files with the provider's bank");
}
