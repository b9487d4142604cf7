import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { press } from '../../../test/launch-app';
import { openVoiceScreen, typeText } from '../../../test/open-voice-screen';

async function writeTurns(texts: string[]) {
  for (const [index, text] of texts.entries()) {
    if (index >= 2) {
      await press('Add a turn');
    }
    await typeText(`Turn ${index + 1}, speaker ${index % 2 ? 'B' : 'A'}`, text);
  }
}

it('sends alternating turns with a voice per speaker and a mood per turn', async () => {
  const { network } = await openVoiceScreen('Dialogue');
  await writeTurns(['Order!', 'They are soaking.', 'Since October?']);
  await press('Speaker B: Bestie');
  await press('Robot', 'radio');
  await press('Mood of turn 3: Neutral');
  await press('Angry', 'radio');

  await press('Generate');

  expect(network.voiceApi.requests[0].body).toEqual({
    turns: [
      { speaker: 'A', text: 'Order!', moodId: 'neutral' },
      { speaker: 'B', text: 'They are soaking.', moodId: 'neutral' },
      { speaker: 'A', text: 'Since October?', moodId: 'angry' },
    ],
    voices: { A: 'narrator', B: 'robot' },
    language: 'en',
  });
});

it('shows the cost before generating', async () => {
  await openVoiceScreen('Dialogue', 18);

  await press('Add a turn');

  expect(screen.getByText('Uses 3 of your 62 remaining lines')).toBeVisible();
});

it('refuses a 4-turn dialogue when 78 of 80 lines are used', async () => {
  await openVoiceScreen('Dialogue', 78);

  await writeTurns(['One', 'Two', 'Three', 'Four']);

  expect(screen.getByText(/needs 4, you have 2/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('blocks more than 600 characters in all', async () => {
  await openVoiceScreen('Dialogue');

  await writeTurns(['a'.repeat(200), 'b'.repeat(200), 'c'.repeat(200), 'd']);

  expect(screen.getByText('That’s 1 character too long.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('offers no ninth turn', async () => {
  await openVoiceScreen('Dialogue');

  await writeTurns([...'12345678']);

  expect(screen.queryByRole('button', { name: 'Add a turn' })).toBeNull();
});

it('keeps at least two turns', async () => {
  await openVoiceScreen('Dialogue');
  await writeTurns(['One', 'Two', 'Three']);

  await press('Remove turn 1');
  await press('Delete');

  expect(screen.getByLabelText('Turn 1, speaker A')).toHaveDisplayValue('Two');
  expect(screen.queryByRole('button', { name: /Remove turn/ })).toBeNull();
});

it('names the speakers on the teleprompter', async () => {
  await openVoiceScreen('Dialogue');
  await writeTurns(['Order!', 'Objection!']);

  await press('Generate');

  expect(
    screen.getByLabelText('Speaker A: Order! Speaker B: Objection!'),
  ).toBeVisible();
});

it('keeps a turn with text until its removal is confirmed', async () => {
  await openVoiceScreen('Dialogue');
  await writeTurns(['One', 'Two', 'Three']);

  await press('Remove turn 3');
  await press('Cancel');

  expect(screen.getByDisplayValue('Three')).toBeVisible();
});

it('removes a blank turn without a question', async () => {
  await openVoiceScreen('Dialogue');
  await press('Add a turn');

  await press('Remove turn 3');

  expect(screen.queryByLabelText('Turn 3, speaker A')).toBeNull();
});

it('focuses the blank turn that prevents generating', async () => {
  await openVoiceScreen('Dialogue');
  await writeTurns(['One', '', 'Three']);
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();

  await press('Generate');

  expect(focus.mock.contexts).toMatchObject([
    { props: { 'aria-label': 'Turn 2, speaker B' } },
  ]);
});
