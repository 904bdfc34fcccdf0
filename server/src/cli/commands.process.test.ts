import fs from 'node:fs';
import path from 'node:path';
import { accountCalls, serviceCalls } from '@housing/domain';
import { expect, it } from 'vitest';
import { Client } from '../testing/client';
import { runCommand } from '../testing/serverProcess';
import { embeddedSite, postgresSite, refusal, temporaryFolder } from '../testing/site';

const addFahad = ['add-staff', '--name', 'Fahad', '--phone', '0501234567'];

it('refuses to serve without a way to send codes, and names each wrong setting', async () => {
  const { environment, run } = embeddedSite();
  expect(await run('serve')).toEqual(refusal('Set SMTP_URL or SMS_WEBHOOK_URL'));
  const wrong = { PORT: 'eighty', DATABASE_URL: 'housing', TRUST_PROXY: 'true' };
  const { output } = await runCommand(['demo'], { ...environment, ...wrong });
  expect(output.match(/^[A-Z_]+(?=: )/gm)).toEqual(Object.keys(wrong));
  expect(fs.readdirSync(environment.DATA_DIR)).toEqual([]);
});

it('lets the first lead sign in to real data, which has no sample sign-in', async () => {
  const site = await postgresSite();
  expect((await site.run(...addFahad)).code).toBe(0);
  expect(await site.run(...addFahad)).toEqual(refusal('already'));
  expect(await site.run('demo')).toEqual(refusal('holds real data'));

  const { visitor, messages } = await site.start();
  const sample = await visitor.refusal(serviceCalls.signInAsSample, { account: 'staff' });
  expect(sample.status).toBe(404);
  const phone = '+966501234567';
  await visitor.call(accountCalls.requestCode, { phone });
  await expect.poll(() => messages.map(({ to }) => to), { timeout: 20_000 }).toEqual([phone]);
  const code = /\d{6}/.exec(messages[0].text)![0];
  const { token } = await visitor.call(accountCalls.verifyCode, { phone, code });
  const lead = await new Client(visitor.url, token).call(accountCalls.showProfile);
  expect(lead).toMatchObject({ role: 'staff', isLead: true });
});

it("refuses a newer release's database, and changes nothing in it", async () => {
  const site = await postgresSite();
  await site.seed(async () => undefined);
  const ask = (text: string) => site.inspect(async ({ pool }) => (await pool.query(text)).rows);
  await ask("insert into kysely_migration values ('9999-later', '2030-01-01')");

  const backup = path.join(temporaryFolder(), 'backup');
  await expect(site.start()).rejects.toThrow('from a newer release');
  expect(await site.run(...addFahad)).toEqual(refusal('from a newer release'));
  expect(await site.run('backup', backup)).toEqual(refusal('from a newer release'));
  expect(await ask('select from users')).toEqual([]);
  expect(await ask('select from kysely_migration')).toHaveLength(2);
  expect(fs.existsSync(backup)).toBe(false);
});
