import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareSheet } from './share-sheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('shares a copy in the cache directory under the given name', async () => {
  Share.open.mockResolvedValue({ success: true });

  expect(await shareSheet.shareVideo('a.mp4', '100% Café.mp4')).toBe('shared');
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///caches/share/100%25%20Caf%C3%A9.mp4',
  );
});

it('reports a cancelled share sheet without an error', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareSheet.shareVideo('a.mp4', 'Dub.mp4')).toBe('cancelled');
  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

it('reports a share on Android when the receiving app sets no result', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Share.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await shareSheet.shareVideo('a.mp4', 'Dub.mp4')).toBe('shared');
});
