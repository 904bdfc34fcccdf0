import { contractCalls } from '@housing/domain';
import { act, screen } from '@testing-library/react-native';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import { fill, openApp, setConnected, standIn, tap, withStandIn } from '@/testing';
import { tenBedProperty } from '../../../../e2e/support/booking';

withStandIn();

test('a manager signs in and books, and the draft outlives a lost connection', async () => {
  const company = await standIn.as('company-new');
  const { name } = await tenBedProperty(company);
  const email = company.user.email!;
  await openApp();
  await tap(t('accounts.byEmail'));
  await fill(t('accounts.email'), email);
  await tap(t('accounts.sendCode'));
  await screen.findByText(t('accounts.codeSentTo'));
  await fill(t('accounts.code'), await standIn.codeSentTo(email));
  await screen.findByRole('tab', { name: t('menu.Bookings') });

  act(() => go.to('Browse'));
  await tap(new RegExp(name));
  await tap(t('contracts.bookBeds'));
  await fill(t('contracts.bedCount'), '٤');
  await screen.findByText(format.money(220_000));
  const request = t('contracts.requestCount', { beds: t('common.beds', { count: 4 }) });

  act(() => setConnected(false));
  await tap(request);
  await screen.findByText(t('common.unreachable'));
  expect(screen.getByDisplayValue('٤')).toBeOnTheScreen();
  expect((await company.call(contractCalls.list, {})).items).toEqual([]);

  act(() => setConnected(true));
  await tap(request);
  await screen.findByText(t('contracts.status.requested'));
  expect((await company.call(contractCalls.list, {})).items).toMatchObject([
    { bedCount: 4, monthlyTotalHalalas: 220_000 },
  ]);
});
