import type { Device } from '../services/device';
import { MediaError, type MediaErrorCode } from '../services/media-engine';

/** Below this, a failed operation is attributed to a full disk. */
const MIN_FREE_BYTES = 20_000_000;

/**
 * File and storage errors carry no portable code, so the free space decides for them.
 * It also decides for an unreadable file, which a full disk can have truncated.
 */
export async function getErrorCode(
  error: unknown,
  device: Device,
): Promise<MediaErrorCode> {
  const code = error instanceof MediaError ? error.code : 'failed';
  if (code !== 'failed' && code !== 'unreadable') {
    return code;
  }
  const freeBytes = await device.getFreeStorageBytes().catch(() => Infinity);
  return freeBytes < MIN_FREE_BYTES ? 'disk_full' : code;
}
