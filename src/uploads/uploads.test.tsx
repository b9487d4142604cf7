import { screen } from '@testing-library/react-native';
import { getPlayingClips, waitForClip } from '../../test/compose-clip';
import { listDubFiles } from '../../test/dub-store';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/fake-services';
import { advanceTime, press } from '../../test/launch-app';
import { launchToCamera, launchToResult } from '../../test/record-take';
import {
  launchToGalleryDub,
  launchToSoundChooser,
  pickVideo,
} from '../../test/upload-video';
import { MediaError, type MediaInfo } from '../services/media-engine';

function createServices(video: Partial<MediaInfo> = {}) {
  const services = createFakeServices();
  services.mediaEngine.probeMedia.mockResolvedValue({
    durationMs: 6000,
    hasAudio: true,
    hasVideo: true,
    width: 1920,
    height: 1080,
    ...video,
  });
  return services;
}

it('acceptance check 7: a gallery video is composed while the camera is denied', async () => {
  const services = createServices();
  services.camera.permission = 'denied';

  await launchToGalleryDub(services);

  expect(getPlayingClips(services)).toMatchObject([
    {
      video: { source: 'gallery video' },
      audioTracks: [{ source: '/media/the-last-slice.m4a', offsetMs: 0 }],
    },
  ]);
});

it.each([
  [2500, 2500],
  [360_000, 6000],
])(
  'turns a %d ms video and a 6000 ms sound into a %d ms clip',
  async (durationMs, expectedMs) => {
    const services = await launchToGalleryDub(createServices({ durationMs }));

    expect(getPlayingClips(services)[0].video.durationMs).toBe(expectedMs);
  },
);

it('takes the poster and the thumbnail from after the first frame', async () => {
  const { files } = await launchToGalleryDub(
    createServices({ durationMs: 60_000 }),
  );

  const images = [...files.contents].filter(([path]) => path.endsWith('.jpg'));

  expect(images.map(([, content]) => content)).toEqual([
    'frame at 4000 ms',
    'frame at 4000 ms',
  ]);
});

it('keeps no copy of the whole video once the clip exists', async () => {
  const { files } = await launchToGalleryDub();

  expect([...files.contents.values()]).not.toContain('gallery video');
});

it('offers no Retake', async () => {
  await launchToGalleryDub();

  expect(screen.getByRole('button', { name: 'Look' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});

it('replaces the unconfirmed dub when it is picked during a retake', async () => {
  await launchToResult();
  await press('Retake');

  await pickVideo();
  await waitForClip();
  await press('Save to My Dubs');

  expect(screen.getByText('1 clip')).toBeVisible();
});

it('stays on Camera when the picker is cancelled', async () => {
  const { videoPicker } = await launchToCamera();
  videoPicker.pickVideo.mockResolvedValueOnce(null);

  await pickVideo();

  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

it('leaves no file when Camera is closed while the video is copied', async () => {
  const services = await launchToCamera();
  const copyVideo = services.videoPicker.pickVideo.getMockImplementation()!;
  services.videoPicker.pickVideo.mockImplementationOnce(() =>
    new Promise(resolve => setTimeout(resolve, 1000)).then(copyVideo),
  );
  await pickVideo();

  await press('Close');
  await advanceTime(1000);

  expect(listDubFiles(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
});

it.each<[string, (services: FakeServices) => unknown, RegExp]>([
  [
    'an unreadable file',
    ({ mediaEngine }) =>
      mediaEngine.probeMedia.mockRejectedValue(
        new MediaError('unreadable', ''),
      ),
    /^That file is damaged or isn’t a video/,
  ],
  [
    'a missing codec',
    ({ mediaEngine }) =>
      mediaEngine.createThumbnail.mockRejectedValue(
        new MediaError('unsupported_codec', ''),
      ),
    /^This phone doesn’t support that video’s format/,
  ],
  [
    'a full disk',
    ({ device, videoPicker }) => {
      device.getFreeStorageBytes.mockResolvedValue(0);
      videoPicker.pickVideo.mockRejectedValue(new Error('others'));
    },
    /^Your phone is out of space/,
  ],
  [
    'a copy that a full disk cut short',
    ({ device, mediaEngine }) => {
      device.getFreeStorageBytes.mockResolvedValue(0);
      mediaEngine.probeMedia.mockRejectedValue(
        new MediaError('unreadable', ''),
      );
    },
    /^Your phone is out of space/,
  ],
])(
  'names the cause and leaves no file for %s',
  async (_cause, arrange, expectedMessage) => {
    const services = createServices();
    arrange(services);

    await launchToSoundChooser(services);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listDubFiles(services)).toEqual([]);
  },
);
