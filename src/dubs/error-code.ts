import type { Device } from '../services/device';
import { MediaError, type MediaErrorCode } from '../services/media-engine';

/** Below this, a failed operation is attributed to a full disk. */
const MIN_FREE_BYTES = 20_000_000;

/** File and storage errors carry no portable code, so the free space decides for them. */
export async function getErrorCode(
  error: unknown,
  device: Device,
): Promise<MediaErrorCode> {
  if (error instanceof MediaError && error.code !== 'failed') {
    return error.code;
  }
  const freeBytes = await device.getFreeStorageBytes().catch(() => Infinity);
  return freeBytes < MIN_FREE_BYTES ? 'disk_full' : 'failed';
}
