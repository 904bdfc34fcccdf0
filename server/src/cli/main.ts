#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../package.json';
import { addLead, backUpTo, demo, restoreFrom, serve } from './commands';

program.name('worker-housing').version(version);
program.command('demo').description('serve sample data, with one-tap sign-in').action(demo);
program.command('serve').description('serve real data').action(serve);
program
  .command('add-staff')
  .description('add a staff lead')
  .requiredOption('--name <name>')
  .option('--phone <number>')
  .option('--email <address>')
  .action(addLead);
program
  .command('backup <folder>')
  .description('copy the database and files into a new folder')
  .action(backUpTo);
program
  .command('restore <folder>')
  .description('load a backup into a new database')
  .action(restoreFrom);
program.addHelpText('after', '\nOn the embedded database, the last three need the server stopped.');

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
