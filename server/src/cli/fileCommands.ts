import {Argument, type Command, Option} from 'commander';
import {exportKindNames} from '../exports/kinds';
import {importKindNames} from '../imports/kinds';
import {exportCommand} from './exportCommand';
import {importCommand} from './importCommand';

/** The commands that trade files with the provider's systems. */
export function addFileCommands(program: Command): void {
  program
    .command('import')
    .description('load a CSV file; one with faults changes nothing')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(importKindNames))
    .argument('<file>', 'the file, or - for standard input')
    .option('--dry-run', 'check the file and write nothing')
    .action(importCommand);

  program
    .command('export')
    .description("write CSV of what the provider's systems need back, oldest first")
    .addArgument(new Argument('<kind>', 'what the file holds').choices(exportKindNames))
    .addOption(
      new Option('--after <cursor>', 'only what is new or changed since').conflicts('cursorFile'),
    )
    .option('--cursor-file <file>', 'resume from this file, and update it at the end')
    .action(exportCommand);
}
