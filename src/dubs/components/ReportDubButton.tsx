import React from 'react';
import type { IconButtonProps } from '../../components/IconButton';
import { ReportButton } from '../../reports/components/ReportButton';
import type { Dub } from '../dub';

interface ReportDubButtonProps extends Pick<IconButtonProps, 'size'> {
  dub: Dub;
}

export function ReportDubButton({
  dub: { id, transcript },
  size,
}: ReportDubButtonProps): React.JSX.Element {
  return (
    <ReportButton
      target={{ type: 'dub', id, transcript }}
      size={size}
      hasCaption
    />
  );
}
