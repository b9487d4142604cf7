import { createSelector } from '@reduxjs/toolkit';
import type { Sound } from '../api/types';
import type { Language } from '../i18n/languages';
import { selectLanguage } from '../settings/settings-slice';
import { selectDailySound, selectSounds } from './catalog-slice';
import { getSearchTerms, normalizeSearchText } from './normalize-search-text';

export interface SoundMatch {
  sound: Sound;
  /** The transcript or translated title that matched; null when the displayed title did. */
  matchedText: string | null;
}

interface IndexedField extends SoundMatch {
  normalizedText: string;
}

interface IndexEntry {
  /** From the best match to the worst: title, transcript, translated titles. */
  fields: IndexedField[];
  /** Every field's text, so that one scan rejects a sound. */
  normalizedText: string;
}

export type SearchIndex = IndexEntry[];

function createIndexEntry(sound: Sound, language: Language): IndexEntry {
  const title = sound.title[language];
  const transcript = sound.transcript.map(cue => cue.text).join(' ');
  const texts = new Set([title, transcript, ...Object.values(sound.title)]);
  const fields = [...texts].map(text => ({
    sound,
    matchedText: text === title ? null : text,
    normalizedText: normalizeSearchText(text),
  }));
  return {
    fields,
    normalizedText: fields.map(field => field.normalizedText).join(' '),
  };
}

export function createSearchIndex(
  sounds: Sound[],
  language: Language,
): SearchIndex {
  return sounds.map(sound => createIndexEntry(sound, language));
}

/**
 * Returns the sounds with every word of `query` in one title or in the transcript.
 * Displayed titles rank first, then transcripts. An empty query matches every sound.
 */
export function searchSounds(index: SearchIndex, query: string): SoundMatch[] {
  const terms = getSearchTerms(query);
  const hasAllTerms = (item: { normalizedText: string }): boolean =>
    terms.every(term => item.normalizedText.includes(term));
  const matchesByRank: SoundMatch[][] = [[], [], []];
  for (const { fields } of index.filter(hasAllTerms)) {
    const fieldIndex = fields.findIndex(hasAllTerms);
    if (fieldIndex !== -1) {
      const rank = Math.min(fieldIndex, matchesByRank.length - 1);
      matchesByRank[rank].push(fields[fieldIndex]);
    }
  }
  return matchesByRank.flat();
}

/** The catalog's index, with today's sound first. */
export const selectSearchIndex = createSelector(
  [selectSounds, selectDailySound, selectLanguage],
  (sounds, dailySound, language) =>
    createSearchIndex(
      dailySound ? [...new Set([dailySound, ...sounds])] : sounds,
      language,
    ),
);
