import {
  launchDubStore,
  launchWithDub,
  listDubFiles,
  listReferencedFiles,
  waitForJobs,
} from '../../test/dub-store';
import { MediaError } from '../services/media-engine';
import type { DubEdits } from './dub';
import {
  composeRequested,
  dubConfirmed,
  dubDeleted,
  dubEdited,
  selectComposeErrorCode,
} from './dubs-slice';
import { exportRequested } from './export-slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const editDub = (edits: Partial<DubEdits>) =>
  dubEdited({ dubId: 'first', edits });

describe('composing', () => {
  it('gives the clip exactly one audio track, the chosen sound', async () => {
    const app = await launchWithDub();

    expect(app.readClip().audioTracks).toEqual([
      { source: 'the sound', offsetMs: 0 },
    ]);
  });

  it('does not restart a render when the offset changes during it', async () => {
    const app = await launchDubStore();
    app.recordTake();
    await jest.advanceTimersByTimeAsync(500);

    app.dispatch(editDub({ offsetMs: -60 }));
    await waitForJobs();

    expect(app.services.mediaEngine.renderVideo).toHaveBeenCalledTimes(1);
    expect(app.readClip().audioTracks[0].offsetMs).toBe(-60);
  });

  it('cancels a render when the look changes during it', async () => {
    const app = await launchDubStore();
    app.recordTake({ lookId: 'mono' });
    await jest.advanceTimersByTimeAsync(500);

    app.dispatch(editDub({ lookId: 'noir' }));
    await waitForJobs();

    const { calls } = app.services.mediaEngine.renderVideo.mock;
    expect(calls.map(([, options]) => options?.signal?.aborted)).toEqual([
      true,
      false,
    ]);
  });

  it('leaves one clip, with the last value, after five offsets in a second', async () => {
    const app = await launchWithDub();

    for (const offsetMs of [100, -200, 300, -400, 60]) {
      app.dispatch(editDub({ offsetMs }));
      await jest.advanceTimersByTimeAsync(200);
    }
    await waitForJobs();

    expect(app.readClip().audioTracks[0].offsetMs).toBe(60);
    expect(listDubFiles(app.services)).toEqual(
      listReferencedFiles(app.getDubs()),
    );
  });

  it('replaces the thumbnail when the look changes', async () => {
    const app = await launchWithDub();

    app.dispatch(editDub({ lookId: 'mono' }));
    await waitForJobs();

    expect(app.services.mediaEngine.createThumbnail).toHaveBeenLastCalledWith(
      expect.objectContaining({
        videoPath: app.getDub().outputPath,
        timeMs: 4000,
      }),
    );
  });

  it('rebuilds after the original sound is deleted', async () => {
    const app = await launchWithDub();
    await app.services.files.deletePath('audio-cache');

    app.dispatch(editDub({ offsetMs: 20 }));
    await waitForJobs();

    expect(app.readClip().audioTracks).toEqual([
      { source: 'the sound', offsetMs: 20 },
    ]);
  });

  it('retries a failed compose when the app returns to the foreground', async () => {
    const app = await launchDubStore();
    app.services.mediaEngine.renderVideo.mockRejectedValueOnce(
      new MediaError('failed', 'The GPU is unavailable.'),
    );
    app.recordTake();
    await waitForJobs();

    app.services.device.setForeground(true);
    await waitForJobs();

    expect(app.getDub().status).toBe('ready');
  });
});

describe('a retake', () => {
  it('replaces an unconfirmed dub', async () => {
    const app = await launchWithDub();

    app.recordTake({ dubId: 'second', replacedDubId: 'first' });
    await waitForJobs();

    expect(app.getDubs().map(dub => dub.id)).toEqual(['second']);
  });

  it('keeps a confirmed dub', async () => {
    const app = await launchWithDub();
    app.dispatch(dubConfirmed({ dubId: 'first' }));

    app.recordTake({ dubId: 'second', replacedDubId: 'first' });
    await waitForJobs();

    expect(app.getDubs().map(dub => dub.id)).toEqual(['second', 'first']);
  });

  it('keeps the earlier dub while the new one cannot be stored', async () => {
    const app = await launchWithDub();
    app.services.storage.setItem.mockRejectedValue(new Error('Disk full.'));

    app.recordTake({ dubId: 'second', replacedDubId: 'first' });
    await waitForJobs();

    expect(app.getDub('first').status).toBe('ready');
  });
});

describe('on a full disk', () => {
  async function recordOnFullDisk() {
    const app = await launchDubStore();
    app.services.device.getFreeStorageBytes.mockResolvedValue(4096);
    app.services.files.copyFile.mockRejectedValueOnce(new Error('ENOSPC'));
    app.recordTake();
    await waitForJobs();
    return app;
  }

  it('names the cause of a failed file operation', async () => {
    const app = await recordOnFullDisk();

    expect(selectComposeErrorCode(app.getState(), 'first')).toBe('disk_full');
  });

  it('keeps the recording for a Retry in the next launch', async () => {
    const { services, stop } = await recordOnFullDisk();
    stop();
    const app = await launchDubStore(services);

    app.dispatch(composeRequested({ dubId: 'first' }));
    await waitForJobs();

    expect(app.readClip().video.source).toBe('first recording');
  });
});

describe('deleting', () => {
  it('leaves no record or file of a dub that was still composing', async () => {
    const app = await launchDubStore();
    app.recordTake();
    await jest.advanceTimersByTimeAsync(500);

    app.dispatch(dubDeleted({ dubId: 'first' }));
    await waitForJobs();

    expect(listDubFiles(app.services)).toEqual([]);
    expect(app.services.storage.items.has('dubs/first')).toBe(false);
  });

  it('restores the dub when its record cannot be removed', async () => {
    const app = await launchWithDub();
    app.services.storage.removeItem.mockRejectedValueOnce(new Error('I/O'));

    app.dispatch(dubDeleted({ dubId: 'first' }));
    await waitForJobs();

    expect(app.readClip().video.source).toBe('first recording');
  });
});

it('keeps a shared file for the receiving app when the dub is rebuilt', async () => {
  const app = await launchWithDub();
  app.dispatch(exportRequested({ dubId: 'first', destination: 'share' }));
  await waitForJobs();
  const [sharedPath] = app.services.shareSheet.shareVideo.mock.calls[0];

  app.dispatch(editDub({ offsetMs: 20 }));
  await waitForJobs();

  expect(app.services.files.contents.has(sharedPath)).toBe(true);
});
