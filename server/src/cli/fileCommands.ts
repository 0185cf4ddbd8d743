import {Argument, type Command, InvalidArgumentError, Option} from 'commander';
import {exportKinds, importKinds} from '../features';
import {SETTLE_MS} from '../provider/loading/night/folder';
import {exportCommand} from './exportCommand';
import {importCommand} from './importCommand';
import {loadCommand} from './loadCommand';

function seconds(typed: string): number {
  if (!/^\d{1,4}$/.test(typed)) {
    throw new InvalidArgumentError('Give whole seconds, up to 9999.');
  }
  return Number(typed);
}

/** The commands that trade files with the provider's systems. */
export function addFileCommands(program: Command): void {
  program
    .command('load')
    .description("load a night's files in order; a fault in any of them changes nothing")
    .argument('<folder>', 'files named KIND.csv, or as its mapping.yaml says')
    .option('--dry-run', 'check the files and write nothing')
    .option('--skip-faulty', 'leave out accounts with faulty rows, and load the rest')
    .option(
      '--settle <seconds>',
      'how long a finished file has stayed the same',
      seconds,
      SETTLE_MS / 1000,
    )
    .action(loadCommand);

  program
    .command('import')
    .description('load a CSV file; one with faults changes nothing')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(importKinds)))
    .argument('<file>', 'the file, or - for standard input')
    .option('--dry-run', 'check the file and write nothing')
    .action(importCommand);

  program
    .command('export')
    .description("write CSV of what the provider's systems need back, oldest first")
    .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(exportKinds)))
    .addOption(
      new Option('--after <cursor>', 'only what is new or changed since').conflicts('cursorFile'),
    )
    .option('--cursor-file <file>', 'resume from this file, and update it at the end')
    .action(exportCommand);
}
