import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { restoreVersion1Data } from '../../../test/fixtures/stored-data';
import { launchApp, press } from '../../../test/launch-app';

describe('data in format version 1', () => {
  async function launchOffline() {
    const services = createFakeServices();
    restoreVersion1Data(services);
    services.billing.setPro(true);
    services.network.setOnline(false);
    await launchApp(services);
    await press('My sounds', 'tab');
    return services;
  }

  it.each([
    ['My grand entrance, Villain, Dramatic, 0:03', 'the user sound'],
    ['Roommate court, 2 turns, 0:04', 'the dialogue'],
    ['Beach day, Imported, 0:30', 'the import'],
  ])('plays "%s"', async (label, expectedContent) => {
    const { audio, files } = await launchOffline();

    await press(label);

    expect(audio.getPlayingPaths().map(files.readFile)).toEqual([
      expectedContent,
    ]);
  });

  it('shows the remaining lines', async () => {
    await launchOffline();

    expect(screen.getByText('62 lines left')).toBeVisible();
  });
});
