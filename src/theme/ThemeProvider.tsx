import { vars } from 'nativewind';
import React from 'react';
import { View } from 'react-native';
import palettes from './palettes.json';
import { ColorSchemeContext, type ColorScheme, type Palette } from './theme';

function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16))
    .join(' ');
}

function createColorVariables(palette: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hexColor]) => [
        `--color-${token}`,
        convertHexToChannels(hexColor),
      ]),
    ),
  );
}

const COLOR_VARIABLES = {
  dark: createColorVariables(palettes.dark),
  light: createColorVariables(palettes.light),
};

interface ThemeProviderProps {
  scheme: ColorScheme;
  className?: string;
  children: React.ReactNode;
}

export function ThemeProvider({
  scheme,
  className = 'flex-1',
  children,
}: ThemeProviderProps): React.JSX.Element {
  return (
    <ColorSchemeContext.Provider value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}
