import fs from 'node:fs';
import { checkInput, staffCalls } from '@housing/domain';
import { enrolStaff } from '../accounts/staff';
import { systemClock } from '../platform/clock';
import { inTransaction } from '../platform/context';
import { createRemoteSender } from '../platform/senders/remoteSender';
import { terminalSender } from '../platform/senders/sender';
import { backUp } from '../runtime/backup/backUp';
import { readBackup, restore } from '../runtime/backup/restore';
import {
  connectStore,
  describeStore,
  embeddedFolder,
  openStore,
  workIn,
} from '../runtime/openStore';
import { runServer } from '../runtime/runServer';
import { readSettings } from '../runtime/settings';

export function demo(): Promise<void> {
  return runServer(readSettings(process.env), { sampleData: true, sender: terminalSender });
}

export function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { SMTP_URL, MAIL_FROM = '', SMS_WEBHOOK_URL, SMS_WEBHOOK_TOKEN } = settings;
  if (!SMTP_URL && !SMS_WEBHOOK_URL) {
    throw new Error('Nobody could receive a sign-in code. Set SMTP_URL or SMS_WEBHOOK_URL.');
  }
  const sender = createRemoteSender({
    mail: SMTP_URL ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
    sms: SMS_WEBHOOK_URL ? { url: SMS_WEBHOOK_URL, token: SMS_WEBHOOK_TOKEN } : undefined,
  });
  return runServer(settings, { sampleData: false, sender });
}

export async function addLead(options: object): Promise<void> {
  const { value, fields } = checkInput(staffCalls.add.input, { ...options, isLead: true }, 'en');
  if (fields) {
    const problems = Object.entries(fields).map(([name, message]) => `--${name}: ${message}`);
    throw new Error(problems.join('\n'));
  }
  const settings = readSettings(process.env);
  const store = await openStore(settings, false);
  await inTransaction(workIn(store, systemClock.now()), (work) => enrolStaff(work, value)).finally(
    store.database.close,
  );
  console.log(`${value.name} is now a staff lead in ${describeStore(settings)}.`);
}

export async function backUpTo(folder: string): Promise<void> {
  const settings = readSettings(process.env);
  // Opening a mistyped folder would make an empty database there.
  if (!settings.DATABASE_URL && !fs.existsSync(embeddedFolder(settings))) {
    throw new Error(`There is no ${embeddedFolder(settings)}. Check DATA_DIR and DATABASE_URL.`);
  }
  const store = await connectStore(settings);
  await backUp(store, folder).finally(store.database.close);
  console.log(`Backed up ${describeStore(settings)} to ${folder}.`);
}

export async function restoreFrom(folder: string): Promise<void> {
  const settings = readSettings(process.env);
  const backup = await readBackup(folder);
  const store = await connectStore(settings);
  await restore(store, backup).finally(store.database.close);
  console.log(`Restored ${folder} into ${describeStore(settings)}.`);
}
