import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForClip } from '../../test/compose-clip';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/fake-services';
import { createSound } from '../../test/fixtures/catalog';
import {
  advanceTime,
  press,
  relaunchApp,
  serveSounds,
} from '../../test/launch-app';
import { launchToGalleryDub } from '../../test/upload-video';

/** Opens the report sheet of a dub. The server answers with `server.status`. */
async function launchToReportSheet() {
  const services = createFakeServices();
  const server = { status: 204, reports: [] as { id: string }[] };
  services.network.routes['POST /reports'] = async request => {
    server.reports.push(await request.json());
    return new Response(null, { status: server.status });
  };
  await launchToGalleryDub(services);
  await press('Report');
  return { services, server };
}

async function sendReport() {
  await press('Harmful', 'radio');
  await press('Send report');
}

function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

async function setOnline({ network }: FakeServices, isOnline: boolean) {
  act(() => network.setOnline(isOnline));
  await advanceTime();
}

async function openFirstDub() {
  await press('My Dubs', 'tab');
  await press(/^The Last Slice, 0:06$/);
}

describe('the form', () => {
  it('sends the reason, the note and the sound’s words, and nothing else', async () => {
    const { server } = await launchToReportSheet();

    typeNote(' It names my teacher. ');
    await sendReport();

    expect(server.reports).toEqual([
      {
        id: expect.any(String),
        targetType: 'dub',
        targetId: expect.any(String),
        reason: 'harmful',
        note: 'It names my teacher.',
        transcriptText:
          'I trusted you with the Pizza.\nYou ate the last slice.',
        sentAt: expect.stringMatching(/^2027-01-10T12:00/),
      },
    ]);
  });

  it('says what is sent', async () => {
    await launchToReportSheet();

    expect(
      screen.getByText(
        'We send the sound’s words with your report. Your video is never sent.',
      ),
    ).toBeOnTheScreen();
  });

  it('needs a reason', async () => {
    await launchToReportSheet();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('accepts a note of 300 emoji', async () => {
    const { server } = await launchToReportSheet();

    typeNote('😠'.repeat(300));
    await sendReport();

    expect(server.reports).toMatchObject([{ note: '😠'.repeat(300) }]);
  });

  it('asks to shorten a note of 301 characters', async () => {
    const { server } = await launchToReportSheet();

    typeNote('a'.repeat(301));
    await sendReport();

    expect(screen.getByText('Shorten your note to send it.')).toBeOnTheScreen();
    expect(server.reports).toEqual([]);
  });

  it('keeps a note after the sheet and its screen are closed', async () => {
    const { services } = await launchToReportSheet();
    typeNote('Half a thought');

    act(() => services.device.pressBack());
    await press('Save to My Dubs');
    await openFirstDub();
    await press('Report');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('is not offered for a dub that is not AI-made', async () => {
    const services = createFakeServices();
    serveSounds(services, [createSound('drums', 'Drums', { isAi: false })]);

    await launchToGalleryDub(services);
    await waitForClip();

    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });
});

describe('the queue', () => {
  it('acceptance check 12: an offline report is queued, and sent on reconnect', async () => {
    const { services, server } = await launchToReportSheet();
    await setOnline(services, false);

    await sendReport();
    await press('Done');
    expect(screen.getByRole('button', { name: 'Report queued' })).toBeVisible();

    await setOnline(services, true);
    expect(screen.getByRole('button', { name: 'Report sent' })).toBeVisible();
    expect(server.reports).toHaveLength(1);
  });

  it('sends a queued report after a restart', async () => {
    const { services, server } = await launchToReportSheet();
    await setOnline(services, false);
    await sendReport();
    await relaunchApp(services);

    await setOnline(services, true);

    expect(server.reports).toHaveLength(1);
  });

  it('shows a sent report after a restart, and does not send it again', async () => {
    const { services, server } = await launchToReportSheet();
    await sendReport();

    await relaunchApp(services);
    await openFirstDub();

    expect(screen.getByRole('button', { name: 'Report sent' })).toBeVisible();
    expect(server.reports).toHaveLength(1);
  });

  it('doubles the delay after each server error', async () => {
    const { server } = await launchToReportSheet();
    server.status = 503;
    await sendReport();

    const attemptCounts = [];
    for (const durationMs of [4900, 200, 9800, 200]) {
      await advanceTime(durationMs);
      attemptCounts.push(server.reports.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  it('repeats the same id until the server accepts it', async () => {
    const { server } = await launchToReportSheet();
    server.status = 500;
    await sendReport();

    server.status = 204;
    await advanceTime(5000);

    expect(server.reports[1].id).toBe(server.reports[0].id);
    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });
});
