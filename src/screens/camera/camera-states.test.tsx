import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { advanceTime, launchToHome, press } from '../../../test/launch-app';
import { launchToCamera } from '../../../test/record-take';

const getRecordButton = () => screen.getByRole('button', { name: 'Record' });

function launchWithCamera(overrides: object) {
  const services = createFakeServices();
  Object.assign(services.camera, overrides);
  return launchToCamera(services);
}

function launchWithFreeBytes(freeBytes: number) {
  const services = createFakeServices();
  services.device.getFreeStorageBytes.mockResolvedValue(freeBytes);
  return launchToCamera(services);
}

describe('permission', () => {
  it('prompts at once, so the third tap of a fresh install records', async () => {
    const { camera } = await launchWithCamera({ permission: 'undetermined' });

    await press('Record');
    await advanceTime(3100);

    expect(camera.captures).toHaveLength(1);
  });

  it('acceptance check 7: a denied camera shows the explainer with Open settings', async () => {
    const { camera, device } = await launchWithCamera({ permission: 'denied' });

    await press('Open settings');

    expect(screen.getByText('Let Lipcue see you')).toBeVisible();
    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(camera.preview).toBeNull();
  });

  it('opens the camera on return from the settings', async () => {
    const { camera, device } = await launchWithCamera({ permission: 'denied' });

    camera.permission = 'granted';
    await act(async () => device.setForeground(true));
    await advanceTime();

    expect(getRecordButton()).toBeEnabled();
  });

  it('prompts again on request after a dismissed prompt', async () => {
    const { camera } = await launchWithCamera({
      permission: 'undetermined',
      promptAnswer: 'undetermined',
    });

    camera.promptAnswer = 'granted';
    await press('Allow access');

    expect(getRecordButton()).toBeEnabled();
  });
});

describe('a camera that does not open', () => {
  it('is explained', async () => {
    await launchWithCamera({ availablePositions: [] });

    expect(screen.getByText('No camera available')).toBeVisible();
  });

  it('can be exchanged for the other one', async () => {
    await launchWithCamera({ availablePositions: ['back'] });

    await press('Flip to the back camera');

    expect(getRecordButton()).toBeEnabled();
  });
});

describe('the sound', () => {
  it('disables Record while it downloads', async () => {
    const services = createFakeServices();
    services.network.routes['GET /media'] = () => new Promise(() => {});

    await launchToCamera(services);

    expect(screen.getByText('Downloading the sound…')).toBeVisible();
    expect(getRecordButton()).toBeDisabled();
  });

  it('asks for a connection, and downloads once there is one', async () => {
    const services = createFakeServices();
    services.network.routes['GET /media'] = () => Promise.reject(new Error());
    const { network } = await launchToHome(services);
    await act(async () => network.setOnline(false));
    await press('Dub it');
    expect(screen.getByText('Connect to download this sound')).toBeVisible();

    network.routes['GET /media'] = () => new Response('audio');
    await act(async () => network.setOnline(true));
    await advanceTime(100);

    expect(getRecordButton()).toBeEnabled();
  });

  it('downloads on Retry after a server error', async () => {
    const services = createFakeServices();
    const { routes } = services.network;
    routes['GET /media'] = () => new Response('', { status: 500 });
    await launchToCamera(services);

    routes['GET /media'] = () => new Response('audio');
    await press('Retry');

    expect(getRecordButton()).toBeEnabled();
  });

  it('names a full disk as the cause of a failed download', async () => {
    const services = createFakeServices();
    services.files.downloadFile.mockRejectedValue(new Error('ENOSPC'));
    services.device.getFreeStorageBytes.mockResolvedValue(0);

    await launchToCamera(services);

    expect(
      screen.getByText(
        'Your phone is out of space. Free some up and try again.',
      ),
    ).toBeVisible();
  });

  it('reloads on Retry after a playback error', async () => {
    const { audio } = await launchToCamera();
    act(audio.fail);
    expect(screen.getByText('This sound won’t play')).toBeVisible();

    await press('Retry');

    expect(getRecordButton()).toBeEnabled();
  });
});

describe('free storage', () => {
  it('warns under 200 MB and still allows a take', async () => {
    await launchWithFreeBytes(199_999_999);

    expect(screen.getByText('Storage is low: under 200 MB free')).toBeVisible();
    expect(getRecordButton()).toBeEnabled();
  });

  it('does not warn at 200 MB', async () => {
    await launchWithFreeBytes(200_000_000);

    expect(screen.queryByText(/MB free/)).toBeNull();
  });
});
