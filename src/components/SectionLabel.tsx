import React from 'react';
import { Overline } from './Overline';

interface SectionLabelProps {
  label: string;
  className?: string;
}

export function SectionLabel({
  label,
  className = '',
}: SectionLabelProps): React.JSX.Element {
  return (
    <Overline
      role="heading"
      label={label}
      color="muted"
      className={`mb-2 mt-6 ${className}`}
    />
  );
}
