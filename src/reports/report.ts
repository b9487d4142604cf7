import * as v from 'valibot';
import type { Cue } from '../api/types';

export const REPORT_REASONS = ['offensive', 'harmful', 'other'] as const;
/** In code points, as the server counts. */
export const MAX_NOTE_LENGTH = 300;

export const reportSchema = v.object({
  id: v.string(),
  targetType: v.picklist(['sound', 'dub']),
  targetId: v.string(),
  reason: v.picklist(REPORT_REASONS),
  note: v.string(),
  /** The sound's words, so that the operator can read what was reported. */
  transcriptText: v.string(),
  /** When the user submitted the report. */
  sentAt: v.string(),
  status: v.picklist(['queued', 'sent']),
});

export type Report = v.InferOutput<typeof reportSchema>;

export interface ReportTarget {
  type: Report['targetType'];
  /** The id of a library sound, a user's sound or a dub. */
  id: string;
  transcript: Cue[];
}

export interface ReportDraft {
  reason: Report['reason'] | null;
  note: string;
}

export function getTargetKey(type: ReportTarget['type'], id: string): string {
  return `${type}/${id}`;
}
