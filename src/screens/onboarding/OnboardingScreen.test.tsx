import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { launchApp, launchToHome, relaunchApp } from '../../../test/launch-app';

it('leads to the sound of the day', async () => {
  await launchToHome();

  expect(screen.getByText('The Last Slice · Dramatic · 0:06')).toBeVisible();
});

it('is not shown on the second launch', async () => {
  await relaunchApp(await launchToHome());

  expect(screen.queryByRole('button', { name: 'Get started' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
});

it('names the language of the device', async () => {
  const services = createFakeServices();
  services.device.getLocale.mockReturnValue('pt-BR');

  await launchApp(services);

  expect(screen.getByText('Português')).toBeVisible();
});
