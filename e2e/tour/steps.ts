import {
  bedMapCalls,
  contractCalls,
  propertyCalls,
  requestCalls,
  unitCalls,
  workerCalls,
  type Id,
} from '@housing/domain';
import type { TextKey } from '../../app/src/i18n/translator';
import type { App } from '../support/app';
import type { Account } from '../support/standIn';

/** A text to tap, or any other move. */
export type Step = TextKey | ((app: App) => Promise<unknown>);

/** Finds a record that this user may open. */
export type FindId = (user: Account) => Promise<Id>;

function firstId({ items }: { items: { id: Id }[] }): Id {
  if (!items[0]) throw new Error('The sample data has no such record.');
  return items[0].id;
}

export const aUnit: FindId = async ({ call }) => firstId(await call(unitCalls.list));
export const aProperty: FindId = async ({ call }) => firstId(await call(propertyCalls.list));
export const aRequest: FindId = async ({ call }) => firstId(await call(requestCalls.list));

export const aPropertyInReview: FindId = async ({ call }) =>
  firstId(await call(propertyCalls.list, { queue: 'review' }));

export const aHousedWorker: FindId = async ({ call }) =>
  firstId(await call(workerCalls.list, { status: 'in' }));

export const aRoom: FindId = async ({ call }) => {
  const id = firstId(await call(bedMapCalls.listProperties));
  return firstId(await call(bedMapCalls.listRooms, { id }));
};

export function aContract(status: 'active' | 'requested'): FindId {
  return async ({ call }) => {
    const { items } = await call(contractCalls.list);
    return firstId({ items: items.filter((contract) => contract.status === status) });
  };
}

export const tickFirstRow: Step = (app) => app.tap(app.front.getByRole('checkbox').first());

/** The first control that holds this text among others. */
export function tapCardWith(key: TextKey, values?: Record<string, string>): Step {
  return (app) => {
    const text = app.t(key, values).replace(/[\u2066-\u2069\d]/g, '');
    return app.tap(app.front.getByRole('button').filter({ hasText: text }).first());
  };
}

export function openPicker(label: TextKey): Step {
  return (app) => app.tap(`${app.t(label)}: ${app.t('common.choose')}`);
}

export function type(key: TextKey, text: string): Step {
  return (app) => app.field(app.t(key)).fill(text);
}

export async function take(app: App, step: Step): Promise<void> {
  await (typeof step === 'string' ? app.tap(app.t(step)) : step(app));
}
