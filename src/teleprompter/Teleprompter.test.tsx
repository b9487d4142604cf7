import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React, { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getAnimatedStyle,
  makeMutable,
  useReducedMotion,
} from 'react-native-reanimated';
import { createCue, removeDirectionMarks } from '../../test/fixtures/cues';
import { advanceTime } from '../../test/launch-app';
import { DirectionView } from '../direction/DirectionView';
import { i18n } from '../i18n/i18n';
import { Teleprompter } from './Teleprompter';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

const SPEAKER_A_COLOR = '#FFE14D';
const SPEAKER_B_COLOR = '#5CE1FF';
const HIDDEN = {
  includeHiddenElements: true,
  normalizer: removeDirectionMarks,
};

/** Mounts the teleprompter 350 wide, in a font whose every word is 60 wide. */
async function mountTeleprompter(transcript, direction = 'ltr') {
  const positionMs = makeMutable(0);
  const onCommit = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Profiler id="teleprompter" onRender={onCommit}>
        <DirectionView direction={direction}>
          <Teleprompter
            transcript={transcript}
            waveformPeaks={[0.5, 1]}
            durationMs={6000}
            positionMs={positionMs}
          />
        </DirectionView>
      </Profiler>
    </I18nextProvider>,
  );
  for (const node of screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    const width = node.type === 'Text' ? 60 : 350;
    fireEvent(node, 'layout', { nativeEvent: { layout: { width } } });
  }
  await advanceTime(100);
  async function moveTo(nextPositionMs, settleMs = 1000) {
    act(() => positionMs.set(nextPositionMs));
    await advanceTime(settleMs);
  }
  return { moveTo, onCommit };
}

const getStyle = node => StyleSheet.flatten(node.props.style);

function getFilledWord(word, color = SPEAKER_A_COLOR) {
  return screen
    .getAllByText(word, HIDDEN)
    .find(node => getStyle(node).color === color);
}

/** Returns the current styles of the animated views around `node`, innermost first. */
function getAnimatedAncestorStyles(node) {
  const styles = [];
  for (let ancestor = node; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'string' && ancestor.props.jestAnimatedStyle) {
      styles.push(getAnimatedStyle(ancestor));
    }
  }
  const [, clip, , row] = styles;
  return { clip, row };
}

const getClipOffset = word =>
  getAnimatedAncestorStyles(getFilledWord(word)).clip.transform[0].translateX;
const getRowOpacity = word =>
  getAnimatedAncestorStyles(getFilledWord(word)).row.opacity;

it('fills a word from the left over its own duration', async () => {
  const { moveTo } = await mountTeleprompter([createCue('Pizza', 1000, 2000)]);
  await moveTo(1750);
  // A quarter of the word and its margins, 76 wide, is still clipped.
  expect(getClipOffset('Pizza')).toBeCloseTo(-19);
});

it('fills an Arabic cue from the right in the English interface', async () => {
  const { moveTo } = await mountTeleprompter([createCue('شبعت', 1000, 2000)]);
  await moveTo(1750);
  expect(getClipOffset('شبعت')).toBeCloseTo(19);
});

it('puts the first word of an Arabic cue on the right in the English interface', async () => {
  await mountTeleprompter([createCue('لقد شبعت')]);
  const [firstX, secondX] = ['لقد', 'شبعت'].map(
    word => getStyle(getFilledWord(word)).transform[0].translateX,
  );
  expect(firstX).toBeGreaterThan(secondX);
});

it('fills an English cue from the left in the Arabic interface', async () => {
  const { moveTo } = await mountTeleprompter(
    [createCue('Pizza', 1000, 2000)],
    'rtl',
  );
  await moveTo(1750);
  expect(getClipOffset('Pizza')).toBeCloseTo(-19);
});

it('dims the previous line when the next one arrives', async () => {
  const { moveTo } = await mountTeleprompter([
    createCue('One'),
    createCue('Two', 3000, 4000),
    createCue('Three', 4500, 5500),
  ]);
  await moveTo(2500, 2000);
  expect(['One', 'Two', 'Three'].map(getRowOpacity)).toEqual([0.38, 1, 0.72]);
});

it.each([
  ['scrolls to the next line', false, false],
  ['shows the next line without scrolling under Reduce Motion', true, true],
])('%s', async (_, isMotionReduced, isInPlaceAtOnce) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { moveTo } = await mountTeleprompter([
    createCue('One'),
    createCue('Two', 3000, 4000),
  ]);
  await moveTo(2500, 50);
  expect(getRowOpacity('Two') === 1).toBe(isInPlaceAtOnce);
});

it('returns to the first line at once when the sound is rewound', async () => {
  const { moveTo } = await mountTeleprompter([
    createCue('One'),
    createCue('Two', 3000, 4000),
  ]);
  await moveTo(3500);
  await moveTo(0, 20);
  expect(getRowOpacity('One')).toBe(1);
});

it('enlarges the words for large text, up to 1.25 times', async () => {
  // React Native's Jest preset sets the system's font scale to 2.
  await mountTeleprompter([createCue('Pizza')]);
  expect(getStyle(getFilledWord('Pizza')).fontSize).toBe(40);
});

it('marks a duet’s second speaker with a badge and a color', async () => {
  await mountTeleprompter([createCue('Never', 500, 2500, 'B')]);
  expect(screen.getByText('B', HIDDEN)).toBeOnTheScreen();
  expect(getFilledWord('Never', SPEAKER_B_COLOR)).toBeOnTheScreen();
});

it('makes no React commit while the position advances', async () => {
  const { moveTo, onCommit } = await mountTeleprompter([
    createCue('One'),
    createCue('Two', 4500, 5500),
  ]);
  onCommit.mockClear();
  for (let positionMs = 0; positionMs <= 6000; positionMs += 100) {
    await moveTo(positionMs, 100);
  }
  expect(onCommit).not.toHaveBeenCalled();
});

it('gives a screen reader the whole transcript with its speakers', async () => {
  await mountTeleprompter([
    createCue('Who ate my fries?', 500, 2500, 'A'),
    createCue('Not me.', 3000, 4000, 'B'),
  ]);
  expect(
    screen.getByLabelText('Speaker A: Who ate my fries? Speaker B: Not me.'),
  ).toBeOnTheScreen();
});

it('says that a sound has no words', async () => {
  await mountTeleprompter([]);
  expect(
    screen.getByLabelText('No words here. Just move to the sound.'),
  ).toBeOnTheScreen();
});
