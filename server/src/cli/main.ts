#!/usr/bin/env node
import { translate } from '@housing/domain';
import { program } from 'commander';
import { version } from '../../../package.json';
import { Refusal } from '../platform/refusal';
import { SETTING_NAMES } from '../runtime/settings';
import { addLead, backUpTo, demo, restoreFrom, serve } from './commands';

program.name('worker-housing').version(version);
program.command('demo').description('serve sample data, with one-tap sign-in').action(demo);
program.command('serve').description('serve real data').action(serve);
program
  .command('add-staff')
  .description('add a staff lead')
  .requiredOption('--name <name>', 'as colleagues will see it')
  .option('--phone <number>', 'signs in by SMS')
  .option('--email <address>', 'signs in by e-mail')
  .action(addLead);
program
  .command('backup <folder>')
  .description('copy the database and files into a new folder')
  .action(backUpTo);
program
  .command('restore <folder>')
  .description('load a backup into a new database')
  .action(restoreFrom);
program.addHelpText(
  'after',
  `
On the embedded database, add-staff, backup and restore need the server stopped.
Settings come from the environment: ${SETTING_NAMES.join(', ')}.`,
);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof Refusal) console.error(translate('en', error.code));
  else console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
