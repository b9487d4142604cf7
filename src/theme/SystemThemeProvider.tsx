import React from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider } from './ThemeProvider';

interface SystemThemeProviderProps {
  children: React.ReactNode;
}

export function SystemThemeProvider({
  children,
}: SystemThemeProviderProps): React.JSX.Element {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeProvider scheme={scheme}>
      <View className="flex-1 bg-background">{children}</View>
    </ThemeProvider>
  );
}
