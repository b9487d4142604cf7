import type { ReportRow } from './report-tables.js';

/** Control characters, line separators and the marks that reorder bidirectional text. */
const TERMINAL_ACTIVE_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export function formatReport(report: ReportRow): string {
  const fields = {
    received: report.receivedAt.toISOString(),
    resolved: report.resolvedAt?.toISOString(),
    reason: report.reason,
    target: `${report.targetType} ${quoteUserText(report.targetId)}`,
    install: report.installId,
    words: report.transcriptText && quoteUserText(report.transcriptText),
    note: report.note && quoteUserText(report.note),
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `  ${name.padEnd(9)}${value}`);
  return [report.id, ...lines].join('\n');
}

/** Quotes `text` on one line, so that it can neither control the terminal nor imitate another field. */
function quoteUserText(text: string): string {
  return JSON.stringify(text).replace(
    TERMINAL_ACTIVE_CHARACTER,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
