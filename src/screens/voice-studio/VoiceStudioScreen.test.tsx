import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import { advanceTime, press } from '../../../test/launch-app';
import { openVoiceScreen, typeText } from '../../../test/open-voice-screen';

const LINE = 'I meant to do that.';

async function openWithLine(usedCount = 0) {
  const services = await openVoiceScreen('AI line', usedCount);
  await typeText('Your line', LINE);
  return services;
}

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate' });
}

function listTemporaryFiles(services: FakeServices) {
  return services.files.listDirectory('temporary');
}

/** The next line reaches the server and is charged, but its response is lost. */
function loseNextResponse({ network }: FakeServices) {
  const generate = network.routes['POST /voice/line'];
  network.routes['POST /voice/line'] = async request => {
    network.routes['POST /voice/line'] = generate;
    await generate(request);
    throw new TypeError('Network request failed');
  };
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

describe('a failed generation', () => {
  it('offers Try again with the text kept after 15 s without a response', async () => {
    const { network } = await openWithLine();
    network.routes['POST /voice/line'] = () => new Promise(() => {});

    await press('Generate');
    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByDisplayValue(LINE)).toBeVisible();
  });

  it('repeats the idempotency key on Try again', async () => {
    const services = await openWithLine();
    loseNextResponse(services);

    await press('Generate');
    await press('Try again');

    const [first, second] = services.network.voiceApi.requests;
    expect(second.idempotencyKey).toBe(first.idempotencyKey);
  });

  it('renews the idempotency key after an edit', async () => {
    const services = await openWithLine();
    loseNextResponse(services);

    await press('Generate');
    await press('Robot', 'radio');
    await press('Generate');

    const [first, second] = services.network.voiceApi.requests;
    expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
  });

  it('says so when the audio cannot be written', async () => {
    const { files } = await openWithLine();
    files.writeBase64File.mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Generate');

    expect(screen.getByText(/no room for this sound/)).toBeVisible();
  });
});

describe('a generated line', () => {
  it('plays at once with its words on the teleprompter', async () => {
    const { audio } = await openWithLine();

    await press('Generate');

    expect(screen.getByLabelText(LINE)).toBeVisible();
    expect(audio.getPlayingPaths()).toHaveLength(1);
  });

  it('opens Camera with the saved sound', async () => {
    await openWithLine();
    await press('Generate');

    await press('Save and dub');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
    expect(screen.getByLabelText(LINE)).toBeVisible();
  });

  it('is not dropped by Back without a question', async () => {
    await openWithLine();
    await press('Generate');

    await press('Back');

    expect(await screen.findByText('Keep this sound?')).toBeOnTheScreen();
  });

  it('leaves no file when it is discarded', async () => {
    const services = await openWithLine();
    await press('Generate');

    await press('Back');
    await press('Discard and edit');

    expect(screen.getByDisplayValue(LINE)).toBeVisible();
    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it('can be saved again after a failed save', async () => {
    const { files } = await openWithLine();
    await press('Generate');
    files.copyFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Save to My sounds');
    await press('Save to My sounds');

    expect(
      await screen.findByRole('button', { name: `Dub ${LINE}` }),
    ).toBeVisible();
  });
});
