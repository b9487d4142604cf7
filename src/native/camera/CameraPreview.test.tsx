import { act, render, screen } from '@testing-library/react-native';
import { createLookLayer, createLookRenderer } from 'lipcue-native';
import { Platform } from 'react-native';
import { Camera, useVideoOutput } from 'react-native-vision-camera';
import { CameraPreview } from './CameraPreview';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/mock-react-native-fs'),
);
jest.mock('lipcue-native', () => {
  const lookLayer = { applyColorMatrix: jest.fn() };
  const lookRenderer = { output: {}, setColorMatrix: jest.fn() };
  return {
    createLookLayer: () => lookLayer,
    createLookRenderer: () => lookRenderer,
    createMediaEngine: () => ({}),
    LookPreviewView: () => null,
  };
});
jest.mock('react-native-vision-camera', () => {
  const videoOutput = {};
  return {
    Camera: jest.fn(() => null),
    CommonDynamicRanges: { ANY_SDR: 'sdr' },
    CommonResolutions: { HD_16_9: '720p' },
    useVideoOutput: jest.fn(() => videoOutput),
  };
});

const WARM_MATRIX = [1.1, 0, 0, 0.02, 0, 1, 0, 0, 0, 0, 0.9, 0];

afterEach(() => jest.restoreAllMocks());

function renderPreview(overrides = {}) {
  const props = {
    position: 'front',
    frameRate: 30,
    colorMatrix: WARM_MATRIX,
    onRecorderChange: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  render(<CameraPreview {...props} />);
  return props;
}

const getCameraProps = () => Camera.mock.lastCall[0];
const emitEvent = name => act(() => getCameraProps()[name]());

function renderRunningPreview() {
  const props = renderPreview();
  emitEvent('onConfigured');
  emitEvent('onStarted');
  return props;
}

it.each([
  ['front', 'on'],
  ['back', 'off'],
])(
  'sets mirroring for the %s camera to %s, as in its preview',
  (position, mirrorMode) => {
    renderPreview({ position });

    expect(getCameraProps()).toMatchObject({ device: position, mirrorMode });
  },
);

it('captures no audio', () => {
  renderPreview();

  expect(useVideoOutput.mock.lastCall[0].enableAudio).toBe(false);
});

it('asks for unstabilized SDR at the frame rate', () => {
  renderPreview({ frameRate: 60 });

  expect(getCameraProps().constraints.slice(0, 3)).toEqual([
    { fps: 60 },
    { videoStabilizationMode: 'off' },
    { videoDynamicRange: 'sdr' },
  ]);
});

it('passes the look to the renderer on iOS', () => {
  renderPreview();

  expect(createLookRenderer().setColorMatrix).toHaveBeenCalledWith(WARM_MATRIX);
});

it('passes the look to the layer of a compatible preview on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderPreview();

  expect(getCameraProps().implementationMode).toBe('compatible');
  expect(createLookLayer().applyColorMatrix).toHaveBeenCalledWith(
    screen.root.props.nativeID,
    WARM_MATRIX,
  );
});

it('supplies a recorder once the camera runs', () => {
  const { onRecorderChange } = renderRunningPreview();

  expect(onRecorderChange.mock.calls).toEqual([
    [{ startCapture: expect.any(Function) }],
  ]);
});

it('withdraws the recorder while the camera switches', () => {
  const props = renderRunningPreview();

  screen.rerender(<CameraPreview {...props} position="back" />);

  expect(props.onRecorderChange).toHaveBeenLastCalledWith(null);
});

it('withdraws the recorder during an interruption', () => {
  const { onRecorderChange } = renderRunningPreview();

  emitEvent('onInterruptionStarted');

  expect(onRecorderChange).toHaveBeenLastCalledWith(null);
});

it('reports a camera that fails to open', () => {
  const { onUnavailable } = renderPreview();

  emitEvent('onError');

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
