import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { Report, ReportTarget } from './report';
import { selectReport, type ReportsRootState } from './reports-slice';

export const STATUS_ICONS = { queued: Clock, sent: Check };

interface ReportAction {
  icon: LucideIcon;
  label: string;
  caption: string;
}

/** Returns undefined while `target` has no report. */
export function useReportStatus(
  target: ReportTarget,
): Report['status'] | undefined {
  return useSelector(
    (state: ReportsRootState) => selectReport(state, target)?.status,
  );
}

/** Returns the icon and text of a control that opens `ReportSheet`: Report, Queued or Sent. */
export function useReportAction(target: ReportTarget): ReportAction {
  const { t } = useTranslation();
  const status = useReportStatus(target);
  return status
    ? {
        icon: STATUS_ICONS[status],
        label: t(`reports.${status}.title`),
        caption: t(`reports.${status}.caption`),
      }
    : { icon: Flag, label: t('reports.report'), caption: t('reports.report') };
}
