import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/fake-services';
import { launchToHome, press } from '../../test/launch-app';

it('says when the store’s subscription page cannot be opened', async () => {
  const services = createFakeServices();
  services.billing.setPro(true);
  await launchToHome(services);
  await press('Settings');
  services.billing.storeStatus = 'unavailable';

  await press('Manage');

  expect(
    screen.getByRole('alert', { name: /subscription couldn’t be opened/ }),
  ).toBeOnTheScreen();
});
