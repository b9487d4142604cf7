import React from 'react';
import type { ViewProps } from 'react-native';
import { DirectionView } from './DirectionView';

/**
 * Keeps a waveform, a timeline or a slider left to right in every language.
 * Its own start and end margins follow that direction too.
 */
export function LeftToRightView(props: ViewProps): React.JSX.Element {
  return <DirectionView direction="ltr" {...props} />;
}
