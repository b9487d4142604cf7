import { randomInt } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Language } from '../catalog/sound-schema.js';
import { IDEA_LINES } from './idea-lines.js';

export const IDEA_COUNT = 3;

export type IdeaPicker = (language: Language, installId: string) => string[];

/** The lines that each recent install has not been offered yet by this process. */
const unseenLinesByKey = new LRUCache<string, string[]>({ max: 10_000 });

/** Draws at random, and repeats a line only after the install has seen the others. */
export const pickIdeas: IdeaPicker = (language, installId) => {
  const key = `${installId} ${language}`;
  const unseenLines = unseenLinesByKey.get(key) ?? [];
  const lines =
    unseenLines.length >= IDEA_COUNT ? unseenLines : [...IDEA_LINES[language]];
  unseenLinesByKey.set(key, lines);
  return Array.from({ length: IDEA_COUNT }).flatMap(() =>
    lines.splice(randomInt(lines.length), 1),
  );
};
