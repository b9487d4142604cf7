import { screen } from '@testing-library/react-native';
import { getPlayingClips, waitForClip } from '../../../test/compose-clip';
import { advanceTime, press } from '../../../test/launch-app';
import { launchToCamera } from '../../../test/record-take';
import { Teleprompter } from '../../teleprompter/Teleprompter';

const getTeleprompterPositionMs = () =>
  screen.UNSAFE_getByType(Teleprompter.type).props.positionMs.get();

it('acceptance check 5: a 3 s timer at 2× counts down, advances the words and yields the unchanged sound', async () => {
  const services = await launchToCamera();
  await press('2×', 'radio');

  await press('Record');
  for (const expectedDigit of ['3', '2', '1']) {
    expect(screen.getByRole('timer')).toHaveTextContent(expectedDigit);
    expect(services.audio.playbacks).toEqual([]);
    await advanceTime(1000);
  }
  await advanceTime(6500);
  expect(screen.getByRole('timer')).toHaveTextContent('0:06 / 0:12');
  expect(getTeleprompterPositionMs() / 1000).toBeCloseTo(3.2, 0);
  await advanceTime(6000);
  await waitForClip();

  expect(services.audio.playbacks).toMatchObject([{ rate: 0.5 }]);
  expect(getPlayingClips(services)[0]).toMatchObject({
    video: { speed: 2, durationMs: 6000 },
    audioTracks: [{ source: '/media/the-last-slice.m4a', offsetMs: 0 }],
  });
});
