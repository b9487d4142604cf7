import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/fake-services';
import { createSound, MANIFEST } from '../../test/fixtures/catalog';
import {
  advanceTime,
  launchToHome,
  press,
  relaunchApp,
  serveSounds,
} from '../../test/launch-app';

const CACHED_SOUND = 'Play The Last Slice';
const UNREACHABLE_BANNER = 'Can’t reach Lipcue. Showing saved sounds.';

function holdManifestResponse(services) {
  services.network.routes['GET /manifest'] = () => new Promise(() => {});
}

async function launchOffline() {
  const services = createFakeServices();
  services.network.setOnline(false);
  return launchToHome(services);
}

it('shows the cached manifest while the refresh is pending', async () => {
  const services = await launchToHome();
  holdManifestResponse(services);
  await relaunchApp(services);
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
});

it('replaces the cached manifest with the refreshed one', async () => {
  const services = await launchToHome();
  serveSounds(services, [createSound('new', 'Brand New')]);
  await relaunchApp(services);
  expect(screen.getByLabelText('Play Brand New')).toBeOnTheScreen();
});

it('shows the cached manifest with a banner when offline', async () => {
  const services = await launchToHome();
  act(() => services.network.setOnline(false));
  await relaunchApp(services);
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
  expect(
    screen.getByText('You’re offline. Showing saved sounds.'),
  ).toBeOnTheScreen();
});

it('treats the API as unreachable after 15 s', async () => {
  const services = createFakeServices();
  holdManifestResponse(services);
  await launchToHome(services);
  await act(() => jest.advanceTimersByTimeAsync(14_500));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.getByText('Can’t reach the sounds')).toBeOnTheScreen();
});

it('loads the catalog on Retry after a failed first launch', async () => {
  const services = createFakeServices();
  services.network.routes['GET /manifest'] = () =>
    new Response(null, { status: 503 });
  await launchToHome(services);
  serveSounds(services, MANIFEST.sounds);
  await press('Retry');
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
});

it('explains a first launch offline', async () => {
  await launchOffline();
  expect(
    screen.getByText('Connect to the internet once to load the library.'),
  ).toBeOnTheScreen();
});

it('loads the catalog when the connection returns', async () => {
  const { network } = await launchOffline();
  act(() => network.setOnline(true));
  await advanceTime();
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
});

it('shows no banner during the refresh after the connection returns', async () => {
  const services = await launchToHome();
  act(() => services.network.setOnline(false));
  await relaunchApp(services);
  holdManifestResponse(services);
  act(() => services.network.setOnline(true));
  await advanceTime();
  expect(screen.queryByText(/Showing saved sounds/)).toBeNull();
});

it('sends the stored ETag, and keeps the catalog on 304', async () => {
  const services = createFakeServices();
  const receivedEtags: (string | null)[] = [];
  services.network.routes['GET /manifest'] = request => {
    receivedEtags.push(request.headers.get('If-None-Match'));
    return request.headers.has('If-None-Match')
      ? new Response(null, { status: 304 })
      : Response.json(MANIFEST, { headers: { ETag: '"v1"' } });
  };
  await launchToHome(services);
  await relaunchApp(services);
  expect(receivedEtags).toEqual([null, '"v1"']);
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
  expect(screen.queryByText(UNREACHABLE_BANNER)).toBeNull();
});

it.each([
  ['a server error', () => new Response(null, { status: 500 })],
  ['a sign-in page', () => new Response('<html></html>')],
  ['an invalid manifest', () => Response.json({ sounds: 'none' })],
])('keeps the cached manifest after %s', async (_, respond) => {
  const services = await launchToHome();
  services.network.routes['GET /manifest'] = respond;
  await relaunchApp(services);
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
  expect(screen.getByText(UNREACHABLE_BANNER)).toBeOnTheScreen();
});

it('shows a manifest that could not be cached', async () => {
  const services = createFakeServices();
  services.storage.setItem.mockImplementation(async key => {
    if (key === 'manifest') {
      throw new Error('ENOSPC');
    }
  });
  await launchToHome(services);
  expect(screen.getByLabelText(CACHED_SOUND)).toBeOnTheScreen();
  expect(screen.queryByText(UNREACHABLE_BANNER)).toBeNull();
});
