import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { advanceTime, press } from '../../../test/launch-app';
import { launchToPaywall } from '../../../test/launch-to-paywall';

const getButton = (name: string) => screen.getByRole('button', { name });
const getPlan = (name: RegExp) => screen.getByRole('radio', { name });
// The toast host renders an empty alert while it has no toast.
const queryAlert = () => screen.queryByRole('alert', { name: /\S/ });

describe('the offer', () => {
  it('shows the store’s prices and the yearly saving, with Yearly selected', async () => {
    await launchToPaywall();

    expect(getPlan(/Yearly/)).toHaveTextContent('Yearly$29.99 / yearSave 50%');
    expect(getPlan(/Monthly/)).toHaveTextContent('Monthly$4.99 / month');
    expect(getPlan(/Yearly/)).toBeChecked();
  });

  it('states the renewal terms of the selected plan', async () => {
    await launchToPaywall();

    await press(/Monthly/, 'radio');

    expect(
      screen.getByText(
        'Renews at $4.99 a month until you cancel in your store account.',
      ),
    ).toBeVisible();
  });

  it('selects the only plan that the store offers', async () => {
    const services = createFakeServices();
    services.billing.getPlans = async () => [
      { id: 'monthly', displayPrice: '¥700', priceMicros: 700_000_000 },
    ];

    await launchToPaywall(services);

    expect(getPlan(/¥700 \/ month/)).toBeChecked();
  });

  it.each([
    ['Terms', 'http://localhost/terms'],
    ['Privacy', 'http://localhost/privacy'],
  ])('opens %s in the browser', async (name, expectedUrl) => {
    const { legalPages } = await launchToPaywall();

    await press(name, 'link');

    expect(legalPages.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('says when a link cannot be opened', async () => {
    const { legalPages } = await launchToPaywall();
    legalPages.openUrl.mockRejectedValue(new Error('no browser'));

    await press('Terms', 'link');

    expect(queryAlert()).toHaveTextContent('That page couldn’t be opened.');
  });

  it('hides a link whose address is not set', async () => {
    const services = createFakeServices();
    services.legalPages.termsUrl = null;

    await launchToPaywall(services);

    expect(screen.getByRole('link')).toHaveTextContent('Privacy');
  });
});

describe('the store', () => {
  it('is awaited for 15 s, and then counts as unreachable', async () => {
    const services = createFakeServices();
    services.billing.storeStatus = 'unresponsive';
    await launchToPaywall(services);
    expect(screen.getByText('Getting prices from the store…')).toBeVisible();

    await advanceTime(15_000);

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  it('counts as unreachable when it has no plans', async () => {
    const services = createFakeServices();
    services.billing.getPlans = async () => [];

    await launchToPaywall(services);

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  it('is asked again on Retry', async () => {
    const services = createFakeServices();
    services.billing.storeStatus = 'unavailable';
    await launchToPaywall(services);
    services.billing.storeStatus = 'available';

    await press('Retry');

    expect(getPlan(/\$29\.99/)).toBeVisible();
  });
});

describe('a purchase', () => {
  it('buys the selected plan and confirms it', async () => {
    const { billing } = await launchToPaywall();

    await press(/Monthly/, 'radio');
    await press('Continue');

    expect(billing.entitlement.plan).toBe('monthly');
    expect(screen.getByRole('heading', { name: 'You’re Pro' })).toBeVisible();
  });

  it('continues to Camera for the sound that was tapped', async () => {
    await launchToPaywall();

    await press('Continue');
    await press('Let’s go');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
  });

  it('disables the other controls while it runs, except Close', async () => {
    const { billing } = await launchToPaywall();
    billing.purchaseOutcome = 'unanswered';

    await press('Continue');

    expect(getButton('Waiting for the store')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
    expect(getPlan(/Monthly/)).toBeDisabled();
    expect(getButton('Close')).toBeEnabled();
  });

  it('shows no error when it is cancelled', async () => {
    const { billing } = await launchToPaywall();
    billing.purchaseOutcome = 'cancelled';

    await press('Continue');

    expect(queryAlert()).toBeNull();
    expect(getButton('Continue')).toBeEnabled();
  });

  it('is not Pro while it is pending, and succeeds on approval', async () => {
    const { billing } = await launchToPaywall();
    billing.purchaseOutcome = 'pending';
    await press('Continue');
    expect(queryAlert()).toHaveTextContent(/purchase is pending/);
    expect(getButton('Continue')).toBeDisabled();

    await act(async () => billing.setPro(true));

    expect(screen.getByText('You’re Pro')).toBeVisible();
  });

  it('can be tried again after a failure', async () => {
    const { billing } = await launchToPaywall();
    billing.purchaseOutcome = 'failed';
    await press('Continue');
    expect(queryAlert()).toHaveTextContent(/didn’t go through/);

    billing.purchaseOutcome = 'success';
    await press('Continue');

    expect(screen.getByText('You’re Pro')).toBeVisible();
  });

  it('leaves no failure notice for the next visit', async () => {
    const { billing } = await launchToPaywall();
    billing.purchaseOutcome = 'failed';
    await press('Continue');

    await press('Close');
    await press('Dub');

    expect(queryAlert()).toBeNull();
  });
});

describe('Restore', () => {
  it('unlocks Pro from an earlier subscription', async () => {
    const { billing } = await launchToPaywall();
    billing.restorablePlan = 'yearly';

    await press('Restore');

    expect(screen.getByText('You’re Pro')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await launchToPaywall();

    await press('Restore');

    expect(queryAlert()).toHaveTextContent(
      'This store account has no subscription to restore.',
    );
  });

  it('says when the store is unreachable', async () => {
    const { billing } = await launchToPaywall();
    billing.storeStatus = 'unavailable';

    await press('Restore');

    expect(queryAlert()).toHaveTextContent(/couldn’t be reached/);
  });

  it('says nothing when the user cancels the sign-in', async () => {
    const { billing } = await launchToPaywall();
    billing.restore = async () => 'cancelled';

    await press('Restore');

    expect(queryAlert()).toBeNull();
    expect(getButton('Restore')).toBeEnabled();
  });
});
