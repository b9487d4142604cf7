import { act, screen } from '@testing-library/react-native';
import { getRowLabels } from '../../../test/browse-library';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { LIBRARY_SOUNDS } from '../../../test/fixtures/catalog';
import { advanceTime, launchToHome, press } from '../../../test/launch-app';
import { launchToCamera, recordTake } from '../../../test/record-take';

function createServicesAt(time: string) {
  jest.setSystemTime(new Date(time));
  const services = createFakeServices();
  services.network.routes['GET /manifest'] = () =>
    Response.json({
      version: '1',
      sounds: LIBRARY_SOUNDS,
      schedule: [
        { date: '2027-01-10', soundId: 'the-last-slice' },
        { date: '2027-01-11', soundId: 'fridge-raid' },
      ],
    });
  return services;
}

it('features the next sound at UTC midnight', async () => {
  await launchToHome(createServicesAt('2027-01-10T23:59:59Z'));
  await advanceTime(1000);
  expect(screen.getByLabelText('Play Fridge Raid')).toBeOnTheScreen();
});

it('stops the preview of a sound whose card is replaced at UTC midnight', async () => {
  const { audio } = await launchToHome(
    createServicesAt('2027-01-10T23:59:59Z'),
  );
  await press('Play The Last Slice');
  await advanceTime(1000);
  expect(audio.getPlayingPaths()).toEqual([]);
});

it('moves the lock at UTC midnight', async () => {
  await launchToHome(createServicesAt('2027-01-10T23:59:59Z'));
  await press('Library', 'tab');
  await advanceTime(1000);
  expect(getRowLabels().slice(0, 2)).toEqual([
    'Fridge Raid, Hype, 0:06, Free today',
    'The Last Slice, Dramatic, 0:06, Pro only',
  ]);
});

it('reads the date again on a return from the background', async () => {
  const { device } = await launchToHome(
    createServicesAt('2027-01-10T12:00:00Z'),
  );
  act(() => device.setForeground(false));
  jest.setSystemTime(new Date('2027-01-11T08:00:00Z'));
  act(() => device.setForeground(true));
  await advanceTime();
  expect(screen.getByLabelText('Play Fridge Raid')).toBeOnTheScreen();
});

it('finishes a take and its retake when the date changes during the take', async () => {
  await launchToCamera(createServicesAt('2027-01-10T23:59:55Z'));
  await recordTake();
  await press('Retake');
  await recordTake();
  expect(await screen.findByLabelText('Save to My Dubs')).toBeOnTheScreen();
});
