import type { App } from './app';
import type { StandIn } from './standIn';

/** From a new install to the screen after the one-time code. */
export async function signInByEmail(app: App, standIn: StandIn, email: string): Promise<void> {
  const { t } = app;
  await app.open();
  await app.tap(t('accounts.byEmail'));
  await app.field(t('accounts.email')).fill(email);
  await app.tap(t('accounts.sendCode'));
  await app.title(t('accounts.codeTitle')).waitFor();
  await app.field(t('accounts.code')).fill(await standIn.codeSentTo(email));
}

/** From the role choice to a registered company. */
export async function registerCompany(app: App, name: string, crNumber: string): Promise<void> {
  const { t } = app;
  await app.tap(t('accounts.asCompany'));
  await app.field(t('accounts.companyName')).fill(name);
  await app.field(t('accounts.crNumber')).fill(crNumber);
  await app.pick(t('common.city'), t('common.city.jeddah'));
  await app.field(t('accounts.contactName')).fill('Salma Al-Harbi');
  await app.tap(t('accounts.createCompany'));
}

/** From a new install to a worker's home screen. */
export async function signInByInvite(app: App, code: string): Promise<void> {
  const { t } = app;
  await app.open();
  await app.tap(t('invites.haveCode'));
  await app.field(t('invites.code')).fill(code);
  await app.tap(t('accounts.signIn'));
}
