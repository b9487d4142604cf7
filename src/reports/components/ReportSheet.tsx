import React from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import type { ReportTarget } from '../report';
import { useReportStatus } from '../use-report-action';
import { ReportForm } from './ReportForm';
import { ReportStatus } from './ReportStatus';

interface ReportSheetProps {
  target: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

/** The report form, or the report's status once `target` has one. */
export function ReportSheet({
  target,
  isOpen,
  onClose,
}: ReportSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const status = useReportStatus(target);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`reports.titles.${target.type}`)}
    >
      {status ? (
        <ReportStatus status={status} onDone={onClose} />
      ) : (
        <ReportForm key={target.id} target={target} />
      )}
    </Sheet>
  );
}
