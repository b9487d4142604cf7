export const reports = {
  report: 'Report',
  titles: { sound: 'Report this sound', dub: 'Report this clip' },
  reason: 'What’s wrong with it?',
  reasons: {
    offensive: 'Offensive',
    harmful: 'Harmful',
    other: 'Other',
  },
  note: 'Note (optional)',
  notePlaceholder: 'Tell us what we should look at',
  noteLength: '{{length}} / {{maxLength}}',
  noteTooLong: 'Shorten your note to send it.',
  privacy:
    'We send the sound’s words with your report. Your video is never sent.',
  send: 'Send report',
  queued: {
    caption: 'Queued',
    title: 'Report queued',
    message: 'It’s saved, and will be sent as soon as Lipcue can connect.',
  },
  sent: {
    caption: 'Sent',
    title: 'Report sent',
    message: 'Thank you. We’ll take a look.',
  },
} as const;
