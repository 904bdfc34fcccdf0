import type { Language, SampleAccount } from '@housing/domain';
import type { Locator, Page } from '@playwright/test';
import { createTranslator, type TextKey, type Translate } from '../../app/src/i18n/translator';
import type { StandIn } from './standIn';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

export type MenuName = TextKey extends infer Key
  ? Key extends `menu.${infer Name}`
    ? Name
    : never
  : never;

/** The web app as a user meets it. Everything is found by role and name, in the top sheet first. */
export class App {
  /** How many times `tap` was used. Set it to 0 to start counting. */
  taps = 0;
  readonly t: Translate;

  constructor(
    readonly page: Page,
    private readonly standIn: StandIn,
    readonly language: Language,
  ) {
    this.t = createTranslator(language);
  }

  /** As on a new install, and signed in if an account is given. `screen` may be `Unit/12`. */
  async open(who?: SampleAccount | { token: string }, screen = ''): Promise<void> {
    const session = typeof who === 'string' ? await this.standIn.as(who) : who;
    const localStorage = [
      { name: 'language', value: this.language },
      ...(session ? [{ name: 'token', value: session.token }] : []),
    ];
    // A running app would write its state back.
    await this.page.goto('about:blank');
    await this.page
      .context()
      .setStorageState({ cookies: [], origins: [{ origin: this.standIn.url, localStorage }] });
    await this.page.goto(`${this.standIn.url}/app/${screen}`);
    await this.page.getByRole('heading', { level: 1 }).waitFor();
  }

  /** The top sheet if one is open, otherwise the whole app. */
  get front(): Locator {
    return this.page.locator('#root, [role=dialog]').last();
  }

  /** A control whose whole name is `name`, or which holds exactly that text, as a card its title. */
  control(name: string | RegExp): Locator {
    const text = this.page.getByText(name, { exact: true });
    return CONTROLS.flatMap((role) => [
      this.front.getByRole(role, { name, exact: true }),
      this.front.getByRole(role).filter({ has: text }),
    ]).reduce((all, one) => all.or(one));
  }

  async tap(target: string | RegExp | Locator): Promise<void> {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await (isName ? this.control(target).first() : target).click();
    this.taps += 1;
  }

  field(label: string): Locator {
    return this.front
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Visible text that contains `text`, leaving out the screens underneath. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  title(name: string): Locator {
    return this.page.getByRole('heading', { level: 1, name });
  }

  /** Opens a tab, or an entry under More. */
  async goTo(name: MenuName): Promise<void> {
    const label = this.t(`menu.${name}`);
    await this.page.getByRole('tab').first().waitFor();
    const tab = this.page.getByRole('tab', { name: label, exact: true });
    if (await tab.count()) return this.tap(tab);
    await this.tap(this.t('menu.More'));
    await this.tap(this.page.getByRole('dialog').getByRole('button', { name: label, exact: true }));
  }

  /** Chooses from a picker field. */
  async pick(label: string, option: string): Promise<void> {
    await this.tap(this.front.getByRole('button', { name: label }).first());
    const sheet = this.page.getByRole('dialog', { name: label });
    await sheet.waitFor();
    const search = sheet.getByRole('searchbox');
    if (await search.count()) await search.fill(option);
    await this.tap(option);
  }

  /** Cuts the app off from the API. The page itself still loads, so that a restart can be tried. */
  async setOffline(isOffline: boolean): Promise<void> {
    if (!isOffline) return this.page.unrouteAll();
    const isApi = ({ protocol, pathname }: URL): boolean =>
      protocol === 'http:' && !pathname.startsWith('/app');
    await this.page.route(isApi, (route) => route.abort('internetdisconnected'));
  }
}
