import React, { useState } from 'react';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import type { ReportTarget } from '../report';
import { useReportAction } from '../use-report-action';
import { ReportSheet } from './ReportSheet';

interface ReportButtonProps extends Pick<IconButtonProps, 'size' | 'variant'> {
  target: ReportTarget;
  hasCaption?: boolean;
}

/** A round button with its own `ReportSheet`. It shows whether the report is queued or sent. */
export function ReportButton({
  target,
  hasCaption = false,
  ...buttonProps
}: ReportButtonProps): React.JSX.Element {
  const { icon, label, caption } = useReportAction(target);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        caption={hasCaption ? caption : undefined}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ReportSheet
        target={target}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
