import { describe, expect, it } from 'vitest';
import { renderableSourceSchema } from '../../src/catalog-renderer/source-schema.js';
import {
  DEFAULT_CATALOG_DIRECTORY,
  getSoundPaths,
} from '../../src/catalog/catalog-files.js';
import { readCatalog } from '../../src/catalog/read-catalog.js';
import { readYamlFile } from '../../src/catalog/read-yaml-file.js';
import {
  languageSchema,
  soundCategorySchema,
  soundMoodSchema,
  type SoundCategory,
} from '../../src/catalog/sound-schema.js';

const VOICES_BY_REGISTER = [
  ['trailer', 'villain', 'narrator'],
  ['robot', 'coach', 'hype'],
  ['anchor', 'diva', 'bestie', 'tiny'],
];

const catalog = await readCatalog(DEFAULT_CATALOG_DIRECTORY);
const sounds = await Promise.all(
  catalog.sounds.map(async ({ row }) => {
    const { script } = await readYamlFile(
      getSoundPaths(DEFAULT_CATALOG_DIRECTORY, row.id).source,
      renderableSourceSchema,
    );
    return { ...row, script };
  }),
);

function listCategory(category: SoundCategory) {
  return sounds.filter(sound => sound.category === category);
}

function listIds(items: { id: string }[]) {
  return items.map(item => item.id);
}

describe('the committed catalog', () => {
  it('has 60 sounds', () => {
    expect(sounds).toHaveLength(60);
  });

  it.each(soundCategorySchema.options)(
    'has 7 %s sounds without a language',
    category => {
      expect(
        listCategory(category).filter(sound => !sound.language),
      ).toHaveLength(7);
    },
  );

  it.each(soundCategorySchema.options)('has 2 free %s sounds', category => {
    expect(listCategory(category).filter(sound => sound.isFree)).toHaveLength(
      2,
    );
  });

  it.each(soundMoodSchema.options)('has at least 6 %s sounds', mood => {
    expect(
      sounds.filter(sound => sound.mood === mood).length,
    ).toBeGreaterThanOrEqual(6);
  });

  it.each(languageSchema.options)('has one line in %s', language => {
    expect(sounds.filter(sound => sound.language === language)).toHaveLength(1);
  });

  it.each(languageSchema.options)('repeats no title in %s', language => {
    const titles = sounds.map(sound => sound.title[language]);

    expect(
      titles.filter((title, index) => titles.indexOf(title) !== index),
    ).toEqual([]);
  });

  it.each<[SoundCategory, number, number]>([
    ['reaction', 2000, 4000],
    ['line', 5000, 12_000],
    ['comedy', 5000, 12_000],
    ['greeting', 5000, 12_000],
    ['duet', 5000, 20_000],
    ['rap', 5000, 20_000],
  ])('keeps each %s within %i to %i ms', (category, minMs, maxMs) => {
    const outliers = listCategory(category).filter(
      ({ durationMs }) => durationMs < minMs || durationMs > maxMs,
    );

    expect(listIds(outliers)).toEqual([]);
  });

  it('has one party beat over 20 s, which lasts 30 s', () => {
    const durationsMs = listCategory('party').map(sound => sound.durationMs);

    expect(durationsMs.filter(durationMs => durationMs > 20_000)).toEqual([
      30_000,
    ]);
  });

  it.each([
    ['rap', 'tempo'],
    ['rap', 'kit'],
    ['rap', 'key'],
    ['party', 'tempo'],
    ['party', 'kit'],
    ['party', 'key'],
  ] as const)('gives each %s beat its own %s', (category, property) => {
    const values = listCategory(category).map(
      sound => sound.script?.music?.[property],
    );

    expect(new Set(values).size).toBe(7);
  });

  it('gives each film line a music bed', () => {
    expect(
      listIds(listCategory('line').filter(sound => !sound.script?.music)),
    ).toEqual([]);
  });

  it.each(listCategory('duet'))(
    'gives the speakers of $id voices of different registers',
    ({ script }) => {
      const [registerA, registerB] = ['A', 'B'].map(speaker => {
        const { voice } = script!.lines!.find(
          line => line.speaker === speaker,
        )!;
        return VOICES_BY_REGISTER.find(voices => voices.includes(voice));
      });

      expect(registerA).not.toEqual(registerB);
    },
  );

  it('marks each scripted sound with words as AI', () => {
    const unmarkedSounds = sounds.filter(
      sound => sound.script && sound.transcript.length > 0 && !sound.isAi,
    );

    expect(listIds(unmarkedSounds)).toEqual([]);
  });

  it('has one transcript that contains "Pizza"', () => {
    const matches = sounds.filter(sound =>
      sound.transcript.some(cue => /pizza/i.test(cue.text)),
    );

    expect(listIds(matches)).toEqual(['the-last-slice']);
  });
});

describe('the committed schedule', () => {
  const days = catalog.schedule.map(({ date, soundId }) => ({
    date,
    sound: sounds.find(sound => sound.id === soundId)!,
  }));

  it('covers at least 120 days', () => {
    expect(days.length).toBeGreaterThanOrEqual(120);
  });

  it('skips no date', () => {
    const intervalsMs = days
      .slice(1)
      .map(
        (day, index) => Date.parse(day.date) - Date.parse(days[index]!.date),
      );

    expect(new Set(intervalsMs)).toEqual(new Set([86_400_000]));
  });

  it('features only sounds that need Pro on other days', () => {
    expect(days.filter(({ sound }) => sound.isFree || sound.language)).toEqual(
      [],
    );
  });

  it('changes the mood every day', () => {
    expect(
      days.filter(
        (day, index) => day.sound.mood === days[index - 1]?.sound.mood,
      ),
    ).toEqual([]);
  });
});
