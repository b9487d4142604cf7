import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { getSearchTerms, normalizeSearchText } from './normalize-search-text';

/** The most graphemes before the first match, which must stay within a row's one line. */
const MAX_LEAD_LENGTH = 12;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Returns the indexes of the graphemes that an occurrence of a term covers. */
function findMatchedIndexes(graphemes: string[], terms: string[]): Set<number> {
  const normalizedGraphemes = graphemes.map(normalizeSearchText);
  const normalizedText = normalizedGraphemes.join('');
  const indexByOffset = normalizedGraphemes.flatMap((grapheme, index) =>
    Array<number>(grapheme.length).fill(index),
  );
  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      const lastIndex = indexByOffset[offset + term.length - 1];
      for (let index = indexByOffset[offset]; index <= lastIndex; index++) {
        matchedIndexes.add(index);
      }
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }
  return matchedIndexes;
}

/** Returns the start of a word shortly before `matchIndex`, where the script has spaces. */
function findStartIndex(graphemes: string[], matchIndex: number): number {
  if (matchIndex <= MAX_LEAD_LENGTH) {
    return 0;
  }
  const earliestIndex = matchIndex - MAX_LEAD_LENGTH;
  const lead = graphemes.slice(earliestIndex - 1, matchIndex);
  return earliestIndex + Math.max(lead.indexOf(' '), 0);
}

/** Returns `text` from just before the first match of `query`, split into matched and other parts. */
export function getMatchExcerpt(text: string, query: string): ExcerptPart[] {
  const graphemes = collectGraphemes(text);
  const matchedIndexes = findMatchedIndexes(graphemes, getSearchTerms(query));
  const startIndex = findStartIndex(
    graphemes,
    graphemes.findIndex((_, index) => matchedIndexes.has(index)),
  );
  const parts = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  for (let index = startIndex; index < graphemes.length; index++) {
    const isMatch = matchedIndexes.has(index);
    const lastPart = parts[parts.length - 1];
    if (lastPart?.isMatch === isMatch) {
      lastPart.text += graphemes[index];
    } else {
      parts.push({ text: graphemes[index], isMatch });
    }
  }
  return parts;
}
