#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../package.json';
import { addLead, demo, serve } from './commands';

program.name('worker-housing').version(version);
program.command('demo').description('serve sample data, with one-tap sign-in').action(demo);
program.command('serve').description('serve real data').action(serve);
program
  .command('add-staff')
  .description('add a staff lead (on the embedded database, stop the server first)')
  .requiredOption('--name <name>')
  .option('--phone <number>')
  .option('--email <address>')
  .action(addLead);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
