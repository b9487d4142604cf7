import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';
import { AudioPlayer } from './AudioPlayer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/mock-react-native-fs'),
);
jest.mock('react-native-video', () => jest.fn(() => null));
jest.useFakeTimers();

function renderPlayer(overrides = {}) {
  const props = {
    path: 'a.m4a',
    rate: 0.5,
    isPlaying: true,
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onBufferingChange: jest.fn(),
    onEnd: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<AudioPlayer {...props} />);
  return props;
}

const getVideoProps = () => Video.mock.lastCall[0];
const emitEvent = (name, event) => act(() => getVideoProps()[name](event));
const emitPause = () =>
  emitEvent('onPlaybackStateChanged', { isPlaying: false });
const advanceOneSecond = () => act(() => jest.advanceTimersByTime(1000));

it('reports progress in milliseconds', () => {
  const { onProgress } = renderPlayer();

  emitEvent('onProgress', { currentTime: 1.25 });

  expect(onProgress).toHaveBeenCalledWith(1250);
});

it('seeks in seconds', () => {
  const ref = createRef();
  const seek = jest.fn();
  renderPlayer({ ref });
  getVideoProps().ref.current = { seek };

  act(() => ref.current.seek(1500));

  expect(seek).toHaveBeenCalledWith(1.5);
});

it('plays with the silent switch on', () => {
  renderPlayer();

  expect(getVideoProps().ignoreSilentSwitch).toBe('ignore');
});

it('reports an interruption when the system pauses playback', () => {
  const { onInterruption } = renderPlayer();

  emitPause();
  advanceOneSecond();

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

it('reports an interruption when headphones are unplugged', () => {
  const { onInterruption } = renderPlayer();

  emitEvent('onAudioBecomingNoisy');

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

it.each([
  ['the end', 'onEnd', undefined],
  ['buffering', 'onBuffer', { isBuffering: true }],
  ['a seek', 'onPlaybackStateChanged', { isPlaying: true }],
])('reports no interruption for the pause of %s', (_cause, name, event) => {
  const { onInterruption } = renderPlayer();

  emitPause();
  emitEvent(name, event);
  advanceOneSecond();

  expect(onInterruption).not.toHaveBeenCalled();
});

it('reports no interruption for a pause that the app requested', () => {
  const { onInterruption } = renderPlayer({ isPlaying: false });

  emitPause();
  advanceOneSecond();

  expect(onInterruption).not.toHaveBeenCalled();
});
