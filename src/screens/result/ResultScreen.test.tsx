import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import {
  getPlayingClips,
  launchToClip,
  waitForClip,
} from '../../../test/compose-clip';
import { advanceTime, press } from '../../../test/launch-app';
import { launchToResult } from '../../../test/record-take';
import { MediaError } from '../../services/media-engine';

/** The library's slider, inside the view that screen readers use. */
const getSliderControl = (name: string) =>
  screen.getByRole('slider', { name }).findByProps({ tapToSeek: true });

async function releaseSlider(name: string, stepIndex: number) {
  fireEvent(getSliderControl(name), 'slidingComplete', stepIndex);
  await advanceTime();
}

it('shows progress while the clip is composed', async () => {
  await launchToResult();

  await advanceTime(600);

  expect(
    screen.getByRole('progressbar', { name: 'Making your clip' }),
  ).toHaveTextContent('45%');
});

describe('sound timing', () => {
  it('acceptance check 6: an offset of +200 ms rebuilds the clip with the audio 200 ms later', async () => {
    const services = await launchToClip();

    await releaseSlider('Sound timing', 35);
    await waitForClip();

    expect(screen.getByText('+200 ms')).toBeVisible();
    expect(getPlayingClips(services)).toMatchObject([
      { audioTracks: [{ offsetMs: 200 }] },
    ]);
  });

  it('calls muxAudio and never renderVideo', async () => {
    const { mediaEngine } = await launchToClip();
    mediaEngine.renderVideo.mockClear();
    mediaEngine.muxAudio.mockClear();

    await press('Sound later');
    await waitForClip();

    expect(mediaEngine.muxAudio).toHaveBeenCalledTimes(1);
    expect(mediaEngine.renderVideo).not.toHaveBeenCalled();
  });

  it('shows the value during a drag without rebuilding', async () => {
    const services = await launchToClip();

    fireEvent(getSliderControl('Sound timing'), 'valueChange', 20);
    await waitForClip();

    expect(screen.getByText('−100 ms')).toBeVisible();
    expect(services.mediaEngine.muxAudio).toHaveBeenCalledTimes(1);
  });

  it('stops at −500 ms', async () => {
    await launchToClip();
    await releaseSlider('Sound timing', 1);

    await press('Sound earlier');
    await press('Sound earlier');

    expect(screen.getByText('−500 ms')).toBeVisible();
  });

  it('moves one step for a screen reader gesture', async () => {
    await launchToClip();

    fireEvent(
      screen.getByRole('slider', { name: 'Sound timing' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );
    await advanceTime();

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '+20 ms',
    });
  });
});

it('rebuilds the clip with the chosen look and intensity', async () => {
  const services = await launchToClip();
  await press('Look');
  await press('Mono', 'radio');

  await releaseSlider('Intensity', 50);
  await waitForClip();

  expect(getPlayingClips(services)[0].video.colorMatrix[0]).toBeCloseTo(
    0.66,
    1,
  );
});

it('stops playback in the background', async () => {
  const services = await launchToClip();

  act(() => services.device.setForeground(false));

  expect(getPlayingClips(services)).toEqual([]);
});

it('does not play a clip that is finished in the background', async () => {
  const services = await launchToResult();
  act(() => services.device.setForeground(false));

  await waitForClip();

  expect(services.VideoPlayer.getMountedPlayers()).toMatchObject([
    { isPlaying: false },
  ]);
});

it('pauses on a tap', async () => {
  const services = await launchToClip();

  await press('Pause');

  expect(getPlayingClips(services)).toEqual([]);
});

it('plays again on Retry after a player error', async () => {
  const services = await launchToClip();
  act(() =>
    services.VideoPlayer.getMountedPlayers()[0].onError?.(
      new Error('No decoder.'),
    ),
  );

  await press('Retry');

  expect(getPlayingClips(services)).toHaveLength(1);
});

describe('a failed compose', () => {
  function failRenderOnce(code: MediaError['code']) {
    const services = createFakeServices();
    services.mediaEngine.renderVideo.mockRejectedValueOnce(
      new MediaError(code, 'The render failed.'),
    );
    return services;
  }

  it('composes the same recording on Retry', async () => {
    const services = await launchToClip(failRenderOnce('failed'));

    await press('Retry');
    await waitForClip();

    expect(getPlayingClips(services)).toMatchObject([
      { video: { durationMs: 6000 } },
    ]);
  });

  it('says when the disk is full', async () => {
    await launchToClip(failRenderOnce('disk_full'));

    expect(screen.getByText(/Your phone is out of space/)).toBeVisible();
  });

  it('keeps the last good clip playing', async () => {
    const services = await launchToClip();
    services.mediaEngine.muxAudio.mockRejectedValueOnce(
      new MediaError('failed', 'The mux failed.'),
    );

    await press('Sound later');
    await waitForClip();

    expect(screen.getByText('Changes not applied')).toBeVisible();
    expect(getPlayingClips(services)).toMatchObject([
      { audioTracks: [{ offsetMs: 0 }] },
    ]);
  });
});
