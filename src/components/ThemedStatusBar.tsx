import React from 'react';
import { StatusBar } from 'react-native';
import { useThemeScheme } from '../theme/theme';

/** Of all mounted status bars, the last to mount decides the style. */
export function ThemedStatusBar(): React.JSX.Element {
  const isDark = useThemeScheme() === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
