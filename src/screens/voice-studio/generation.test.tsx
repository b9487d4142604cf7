import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import { advanceTime, press } from '../../../test/launch-app';
import { LINE, openWithLine } from '../../../test/open-voice-screen';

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

describe('a running generation', () => {
  async function startSlowGeneration() {
    const { network } = await openWithLine();
    network.routes['POST /voice/line'] = () => new Promise(() => {});
    await press('Generate');
  }

  it('shows progress in place of the fields', async () => {
    await startSlowGeneration();

    expect(screen.getByText('Giving your words a voice…')).toBeVisible();
    expect(screen.queryByLabelText('Your line')).toBeNull();
  });

  it('keeps the text when it is stopped', async () => {
    await startSlowGeneration();

    await press('Back');
    await press('Stop and leave');
    await press('AI line');

    expect(screen.getByDisplayValue(LINE)).toBeVisible();
  });
});

describe('a failed generation', () => {
  it('asks for a shorter text, and offers no retry, when the speech is too long', async () => {
    const { network } = await openWithLine();
    network.routes['POST /voice/line'] = () =>
      Response.json({ code: 'speech_too_long' }, { status: 422 });

    await press('Generate');

    expect(screen.getByText(/too long to say/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('offers Try again with the text kept after 15 s without a response', async () => {
    const { network } = await openWithLine();
    network.routes['POST /voice/line'] = () => new Promise(() => {});

    await press('Generate');
    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByDisplayValue(LINE)).toBeVisible();
  });

  it('is announced to a screen reader', async () => {
    loseNextResponse(await openWithLine());

    await press('Generate');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('That didn’t work.'),
    );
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

  it('is saved once by a double tap', async () => {
    const { files } = await openWithLine();
    await press('Generate');
    files.copyFile.mockClear();
    const button = screen.getByRole('button', { name: 'Save to My sounds' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(files.copyFile).toHaveBeenCalledTimes(1);
  });

  it('keeps its report after it is saved', async () => {
    const { network } = await openWithLine();
    network.routes['POST /reports'] = () => new Response(null, { status: 204 });
    await press('Generate');
    await press('Report');
    await press('Harmful', 'radio');
    await press('Send report');
    await press('Done');

    await press('Save to My sounds');
    await press(`More for ${LINE}`);

    expect(
      await screen.findByRole('button', { name: 'Report sent' }),
    ).toBeOnTheScreen();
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
