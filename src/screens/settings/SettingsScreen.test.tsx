import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { press, relaunchApp } from '../../../test/launch-app';
import { launchToSettings } from '../../../test/open-settings';
import { i18n } from '../../i18n/i18n';

function launchAsSubscriber(expiresAt: string | null) {
  const services = createFakeServices();
  services.billing.entitlement = { isPro: true, plan: 'yearly', expiresAt };
  return launchToSettings(services);
}

it('shows the version', async () => {
  await launchToSettings();

  expect(screen.getByText('Lipcue 1.0 (12)')).toBeVisible();
});

it('keeps the chosen language after a relaunch', async () => {
  const services = await launchToSettings();
  await press(/^Language/);
  await press('日本語', 'radio');
  await act(() => i18n.changeLanguage('en'));

  await relaunchApp(services);

  expect(i18n.language).toBe('ja');
});

it('invites a free user to Pro', async () => {
  await launchToSettings();

  await press('Get Pro');

  expect(screen.getByRole('radio', { name: /Yearly/ })).toBeVisible();
});

it.each([
  ['2027-03-12T12:00:00Z', 'Yearly · until Mar 12, 2027'],
  ['2027-01-09T12:00:00Z', 'Yearly'],
  [null, 'Yearly'],
])('describes a plan that ends %s as "%s"', async (expiresAt, expectedText) => {
  await launchAsSubscriber(expiresAt);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('opens the store’s subscription page', async () => {
  const { billing } = await launchAsSubscriber(null);
  const manageSubscription = jest.spyOn(billing, 'manageSubscription');

  await press('Manage');

  expect(manageSubscription).toHaveBeenCalledTimes(1);
});

it('restores a subscription', async () => {
  const { billing } = await launchToSettings();
  billing.restorablePlan = 'monthly';

  await press('Restore purchases');

  expect(screen.getByRole('button', { name: 'Manage' })).toBeVisible();
});

it('opens the privacy page for a subscriber, who never sees Paywall', async () => {
  const { legalPages } = await launchAsSubscriber(null);

  await press('Privacy', 'link');

  expect(legalPages.openUrl).toHaveBeenCalledWith('http://localhost/privacy');
});

it('shows the full license of a font', async () => {
  await launchToSettings();

  await press('Licenses');
  await press(/^Bricolage Grotesque/);

  expect(
    screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/),
  ).toBeVisible();
});
