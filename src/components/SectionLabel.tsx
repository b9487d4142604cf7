import React from 'react';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  className?: string;
}

export function SectionLabel({
  label,
  className = '',
}: SectionLabelProps): React.JSX.Element {
  return (
    <Text
      role="heading"
      variant="caption"
      color="muted"
      className={`mb-2 mt-6 uppercase tracking-wider ${className}`}
    >
      {label}
    </Text>
  );
}
