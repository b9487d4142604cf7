import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { launchToHome, press } from '../../../test/launch-app';

/** Opens Settings, whose first render throws. */
async function launchToRenderError() {
  // React logs the error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.device.getAppVersion = () => {
    throw new Error('getAppVersion failed.');
  };
  await launchToHome(services);
  await press('Settings');
}

afterEach(() => jest.mocked(console.error).mockRestore());

it('shows the crash screen when a screen fails to render', async () => {
  await launchToRenderError();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

it('returns to Home on Restart', async () => {
  await launchToRenderError();

  await press('Restart Lipcue');

  expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
});
