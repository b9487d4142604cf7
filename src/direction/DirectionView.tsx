import React from 'react';
import { View, type ViewProps } from 'react-native';
import { DirectionContext, type Direction } from './direction';

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** A view whose content is laid out in `direction`, with its text and icons. */
export function DirectionView({
  direction,
  style,
  ...props
}: DirectionViewProps): React.JSX.Element {
  return (
    <DirectionContext.Provider value={direction}>
      <View style={[{ direction }, style]} {...props} />
    </DirectionContext.Provider>
  );
}
