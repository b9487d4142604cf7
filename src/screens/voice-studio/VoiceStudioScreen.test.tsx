import { act, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../../../test/launch-app';
import {
  LINE,
  openVoiceScreen,
  openWithLine,
  typeText,
} from '../../../test/open-voice-screen';

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate' });
}

it('acceptance check 8: with 80 lines used, Generate is blocked and the reset date is shown', async () => {
  const { network } = await openWithLine(80);

  await press('Generate');

  expect(
    screen.getByText(
      'You’ve used all your lines this month. They reset on February 3.',
    ),
  ).toBeVisible();
  expect(network.voiceApi.requests).toEqual([]);
});

it('acceptance check 9: one of three ideas is generated and appears in My sounds', async () => {
  await openVoiceScreen('AI line');

  await press('Ideas');
  expect(await screen.findByText('I am not late.')).toBeOnTheScreen();
  expect(screen.getByText('Snacks are a plan.')).toBeOnTheScreen();
  await press('The cat started it.');
  await press('Generate');
  await press('Save to My sounds');

  expect(
    await screen.findByRole('button', { name: 'Dub The cat started it.' }),
  ).toBeVisible();
});

describe('the editor', () => {
  it('sends the trimmed text with the chosen voice and mood', async () => {
    const { network } = await openVoiceScreen('AI line');
    await typeText('Your line', '  Phase one.\n');
    await press('Villain', 'radio');
    await press('Whisper', 'radio');

    await press('Generate');

    expect(network.voiceApi.requests[0].body).toEqual({
      text: 'Phase one.',
      voiceId: 'villain',
      moodId: 'whisper',
      language: 'en',
    });
  });

  it('shows the remaining lines', async () => {
    await openWithLine(18);

    expect(screen.getByText('Lines left this month: 62 of 80')).toBeVisible();
  });

  it('refreshes the remaining lines when Pro starts while it is open', async () => {
    const { billing, network } = await openWithLine(18);
    await act(async () => billing.setPro(false));
    await advanceTime();
    network.voiceApi.usedCount = 0;

    await act(async () => billing.setPro(true));
    await advanceTime();

    expect(screen.getByText('Lines left this month: 80 of 80')).toBeVisible();
  });

  it('counts an emoji as one character', async () => {
    await openVoiceScreen('AI line');

    await typeText('Your line', '🍕'.repeat(200));

    expect(screen.getByText('200 / 200')).toBeVisible();
    expect(getGenerateButton()).toBeEnabled();
  });

  it('blocks a line over 200 characters and says by how many', async () => {
    await openVoiceScreen('AI line');

    await typeText('Your line', 'a'.repeat(203));

    expect(screen.getByText('That’s 3 characters too long.')).toBeVisible();
    expect(getGenerateButton()).toBeDisabled();
  });

  it('asks for words without a request when the line is blank', async () => {
    const { network } = await openVoiceScreen('AI line');

    await press('Generate');

    expect(
      screen.getByText('Add a few words for the voice to say.'),
    ).toBeVisible();
    expect(network.voiceApi.requests).toEqual([]);
  });

  it('disables Generate and Ideas with a notice while offline', async () => {
    const { network } = await openWithLine();

    await act(async () => network.setOnline(false));

    expect(
      screen.getByText('You’re offline. Connect to generate.'),
    ).toBeVisible();
    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Ideas' })).toBeDisabled();
  });

  it('keeps the text after the user leaves and returns', async () => {
    await openWithLine();

    await press('Back');
    await press('AI line');

    expect(screen.getByDisplayValue(LINE)).toBeVisible();
  });

  it("shows the reset date when the server's count is higher than the cached one", async () => {
    const { network } = await openWithLine(10);
    network.voiceApi.usedCount = 80;

    await press('Generate');

    expect(screen.getByText(/They reset on February 3/)).toBeVisible();
  });
});
