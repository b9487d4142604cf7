/** At 4 bytes per code point, the name stays under the usual limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;

/** Keeps the title's letters and digits, in any script, and joins its words with hyphens. */
export function getShareFileName(title: string): string {
  const shortTitle = Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Lipcue', ...words].join('-')}.mp4`;
}
