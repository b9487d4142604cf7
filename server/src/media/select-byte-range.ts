import type { HonoRequest } from 'hono';

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

const SINGLE_RANGE = /^bytes=(?:(?<first>\d+)-(?<last>\d+)?|-(?<suffix>\d+))$/;

/**
 * Returns the requested range, or 'all' where RFC 9110 lets a server ignore the
 * Range header: a malformed value, another unit, several ranges, a stale If-Range.
 */
export function selectByteRange(
  request: HonoRequest,
  file: { byteCount: number; etag: string },
): ByteRange | 'all' | 'unsatisfiable' {
  const groups = request.header('Range')?.match(SINGLE_RANGE)?.groups;
  const ifRange = request.header('If-Range') ?? file.etag;
  if (!groups || ifRange !== file.etag) {
    return 'all';
  }
  const start = groups.suffix
    ? Math.max(0, file.byteCount - Number(groups.suffix))
    : Number(groups.first);
  const end = Math.min(Number(groups.last ?? Infinity), file.byteCount - 1);
  return start <= end ? { start, end } : 'unsatisfiable';
}
