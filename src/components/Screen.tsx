import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeScheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ThemedStatusBar } from './ThemedStatusBar';

const MIN_TOP_PADDING = 12;
const MIN_BOTTOM_PADDING = 16;

interface ScreenProps {
  /** `top` suits a tab, whose tab bar covers the bottom inset. */
  safeEdges?: 'all' | 'top';
  isAlwaysDark?: boolean;
  /** Drawn edge to edge, behind the content. */
  backdrop?: React.ReactNode;
  children: React.ReactNode;
}

export function Screen({
  safeEdges = 'all',
  isAlwaysDark = false,
  backdrop,
  children,
}: ScreenProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const appScheme = useThemeScheme();
  const scheme = isAlwaysDark ? 'dark' : appScheme;
  const padding = {
    paddingTop: Math.max(insets.top, MIN_TOP_PADDING),
    paddingBottom:
      safeEdges === 'all' ? Math.max(insets.bottom, MIN_BOTTOM_PADDING) : 0,
  };
  return (
    <ThemeProvider scheme={scheme}>
      {isFocused && <ThemedStatusBar />}
      <View className="absolute inset-0 bg-background">{backdrop}</View>
      <View className="flex-1" style={padding}>
        {children}
      </View>
    </ThemeProvider>
  );
}
