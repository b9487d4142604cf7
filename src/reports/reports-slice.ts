import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import {
  getTargetKey,
  type Report,
  type ReportDraft,
  type ReportTarget,
} from './report';

interface ReportsState {
  reportsByTarget: Record<string, Report>;
  /** Unsent forms, which outlive their sheet and screen for one launch. */
  draftsByTarget: Record<string, ReportDraft>;
}

export interface ReportsRootState {
  reports: ReportsState;
}

const initialState: ReportsState = { reportsByTarget: {}, draftsByTarget: {} };

function setReport(state: ReportsState, report: Report): void {
  const targetKey = getTargetKey(report.targetType, report.targetId);
  state.reportsByTarget[targetKey] = report;
  delete state.draftsByTarget[targetKey];
}

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportsLoaded(state, { payload: reports }: PayloadAction<Report[]>) {
      reports.forEach(report => setReport(state, report));
    },
    draftChanged(
      state,
      {
        payload: { target, draft },
      }: PayloadAction<{ target: ReportTarget; draft: ReportDraft }>,
    ) {
      state.draftsByTarget[getTargetKey(target.type, target.id)] = draft;
    },
    reportQueued: {
      prepare(target: ReportTarget, reason: Report['reason'], note: string) {
        const report: Report = {
          id: createUuid(),
          targetType: target.type,
          targetId: target.id,
          reason,
          note: note.trim(),
          transcriptText: target.transcript.map(cue => cue.text).join('\n'),
          sentAt: new Date().toISOString(),
          status: 'queued',
        };
        return { payload: report };
      },
      reducer: (state, action: PayloadAction<Report>) =>
        setReport(state, action.payload),
    },
    /** The payload already has the status `sent`. */
    reportSent: (state, action: PayloadAction<Report>) =>
      setReport(state, action.payload),
  },
  selectors: {
    selectReports: state => Object.values(state.reportsByTarget),
    selectReport: (state, { type, id }: ReportTarget): Report | undefined =>
      state.reportsByTarget[getTargetKey(type, id)],
    selectDraft: (state, { type, id }: ReportTarget): ReportDraft | undefined =>
      state.draftsByTarget[getTargetKey(type, id)],
  },
});

export const { reportsLoaded, draftChanged, reportQueued, reportSent } =
  reportsSlice.actions;
export const { selectReports, selectReport, selectDraft } =
  reportsSlice.selectors;
