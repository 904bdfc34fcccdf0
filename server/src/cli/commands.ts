import { checkInput, staffCalls, translate } from '@housing/domain';
import { enrolStaff } from '../accounts/staff';
import { inTransaction } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { createRemoteSender } from '../platform/senders/remoteSender';
import { terminalSender } from '../platform/senders/sender';
import { backUp } from '../runtime/backup/backUp';
import { restore } from '../runtime/backup/restore';
import { openStore, type Store } from '../runtime/openStore';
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

async function withRealStore(use: (store: Store) => Promise<unknown>): Promise<void> {
  const store = await openStore(readSettings(process.env), false);
  try {
    await use(store);
  } catch (error) {
    throw error instanceof Refusal ? new Error(translate('en', error.code)) : error;
  } finally {
    await store.database.close();
  }
}

export async function addLead(options: object): Promise<void> {
  const { value, fields } = checkInput(staffCalls.add.input, { ...options, isLead: true }, 'en');
  if (fields) {
    const problems = Object.entries(fields).map(([name, message]) => `--${name}: ${message}`);
    throw new Error(problems.join('\n'));
  }
  await withRealStore(({ work }) => inTransaction(work, (open) => enrolStaff(open, value)));
  console.log(`${value.name} can now sign in as a staff lead.`);
}

export async function backUpTo(folder: string): Promise<void> {
  await withRealStore((store) => backUp(store, folder));
  console.log(`Backed up to ${folder}.`);
}

export async function restoreFrom(folder: string): Promise<void> {
  await withRealStore((store) => restore(store, folder));
  console.log(`Restored from ${folder}.`);
}
