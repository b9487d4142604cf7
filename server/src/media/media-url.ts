import { createHmac, timingSafeEqual } from 'node:crypto';

/** URLs are identical throughout an interval, so that a CDN can cache them. */
const SIGNING_INTERVAL_SECONDS = 24 * 60 * 60;
export const URL_LIFETIME_SECONDS = 2 * SIGNING_INTERVAL_SECONDS;

export const AUDIO_EXTENSION = '.m4a';

/** Returns the expiry, in Unix seconds, of the URLs issued at `timeMs`. */
export function getUrlExpiry(timeMs: number): number {
  const intervalIndex = Math.floor(timeMs / 1000 / SIGNING_INTERVAL_SECONDS);
  return intervalIndex * SIGNING_INTERVAL_SECONDS + URL_LIFETIME_SECONDS;
}

export function createMediaUrl(
  secret: string,
  audioHash: string,
  expires: number,
): string {
  const fileName = audioHash + AUDIO_EXTENSION;
  const signature = computeSignature(secret, fileName, String(expires));
  return `/media/${fileName}?expires=${expires}&signature=${signature}`;
}

export function verifySignature(
  secret: string,
  url: { fileName: string; expires: string; signature: string },
): boolean {
  const expected = Buffer.from(
    computeSignature(secret, url.fileName, url.expires),
  );
  const actual = Buffer.from(url.signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function computeSignature(
  secret: string,
  fileName: string,
  expires: string,
): string {
  return createHmac('sha256', secret)
    .update(`${fileName}\n${expires}`)
    .digest('base64url');
}
