import React from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({
  className = '',
  ...props
}: ViewProps): React.JSX.Element {
  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${className}`}
      {...props}
    />
  );
}
