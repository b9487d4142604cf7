import type { HonoRequest } from 'hono';
import parseRange from 'range-parser';

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

const UNSATISFIABLE = -1;

/**
 * Returns the requested range, or 'all' where RFC 9110 lets a server ignore the
 * Range header: a malformed value, another unit, several ranges, a stale If-Range.
 */
export function selectByteRange(
  request: HonoRequest,
  file: { byteCount: number; etag: string },
): ByteRange | 'all' | 'unsatisfiable' {
  const header = request.header('Range');
  const ifRange = request.header('If-Range') ?? file.etag;
  if (!header?.startsWith('bytes=') || ifRange !== file.etag) {
    return 'all';
  }
  const ranges = parseRange(file.byteCount, header, { combine: true });
  if (ranges === UNSATISFIABLE) {
    return 'unsatisfiable';
  }
  const [range, ...otherRanges] = typeof ranges === 'number' ? [] : ranges;
  return range && otherRanges.length === 0 ? range : 'all';
}
