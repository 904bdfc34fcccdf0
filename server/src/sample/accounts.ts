import type { City, Id, SampleAccount, Session } from '@housing/domain';
import { onboardCompany, onboardOwner } from '../accounts/onboarding';
import { openSession } from '../accounts/sessions';
import { enrolStaff } from '../accounts/staff';
import { claimAddress } from '../accounts/users';
import type { Caller, Context, PublicContext, Work } from '../platform/context';
import { notFound } from '../platform/refusal';

export interface Cast {
  small: Caller<'company'>;
  large: Caller<'company'>;
  fresh: Caller<'company'>;
  /** Shares a property with the large company, and has no sample sign-in. */
  neighbour: Caller<'company'>;
  owner: Caller<'owner'>;
  staff: Caller<'staff'>;
}

/** The context of a call made by this caller, for using the real rules without HTTP. */
export function actingAs<C extends Caller>(work: Work, caller: C): Context & { caller: C } {
  return { ...work, caller, language: 'en', clientAddress: '' };
}

function emailOf(account: string): string {
  return `${account}@example.com`;
}

async function arrive(work: Work, account: string): Promise<Context> {
  const { id } = await claimAddress(work, { email: emailOf(account) }, 'ar');
  return actingAs(work, { role: 'newcomer', userId: id });
}

export async function addCompany(
  work: Work,
  account: string,
  company: { name: string; crNumber: string; city: City; contactName: string },
): Promise<Caller<'company'>> {
  const user = await onboardCompany(await arrive(work, account), company);
  return { role: 'company', userId: user.id, companyId: user.companyId as Id };
}

export async function addOwner(
  work: Work,
  account: string,
  name: string,
): Promise<Caller<'owner'>> {
  const user = await onboardOwner(await arrive(work, account), { name });
  return { role: 'owner', userId: user.id };
}

export async function addFirstLead(work: Work): Promise<Caller<'staff'>> {
  const lead = { email: emailOf('staff'), name: 'فهد القحطاني', isLead: true };
  return { role: 'staff', userId: await enrolStaff(work, lead), isLead: true };
}

export async function addCast(work: Work): Promise<Cast> {
  const staff = await addFirstLead(work);
  await enrolStaff(work, { email: emailOf('technician'), name: 'Imran Siddiqui', isLead: false });
  return {
    staff,
    owner: await addOwner(work, 'owner', 'عبدالله الدوسري'),
    small: await addCompany(work, 'company-small', {
      name: 'لمسة للنظافة · Lamsa Cleaning',
      crNumber: '4030118842',
      city: 'jeddah',
      contactName: 'نورة الحربي',
    }),
    large: await addCompany(work, 'company-large', {
      name: 'ركائز للمقاولات · Rakaez',
      crNumber: '1010457731',
      city: 'riyadh',
      contactName: 'سلطان العتيبي',
    }),
    fresh: await addCompany(work, 'company-new', {
      name: 'درب للنقل · Darb Logistics',
      crNumber: '7012264590',
      city: 'dammam',
      contactName: 'ريم الشهري',
    }),
    neighbour: await addCompany(work, 'company-neighbour', {
      name: 'سند للتشغيل · Sanad',
      crNumber: '1010690215',
      city: 'riyadh',
      contactName: 'ماجد الغامدي',
    }),
  };
}

/** Workers have no address; the sample worker is the first who joined. */
export async function signInAsSample(
  context: PublicContext,
  { account }: { account: SampleAccount },
): Promise<Session> {
  const { id } = await context.db
    .selectFrom('users')
    .select('id')
    .where((eb) =>
      account === 'worker' ? eb('role', '=', account) : eb('email', '=', emailOf(account)),
    )
    .where('isActive', '=', true)
    .orderBy('id')
    .executeTakeFirstOrThrow(notFound);
  return openSession(context, id);
}
