import React from 'react';
import { useTranslation } from 'react-i18next';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { hasTallScript } from '../i18n/languages';
import { usePalette, type ColorToken } from '../theme/theme';

const VARIANTS = {
  hero: {
    fontSize: 40,
    lineHeight: 44,
    classes: 'font-display font-extrabold',
  },
  title: {
    fontSize: 32,
    lineHeight: 36,
    classes: 'font-display font-extrabold',
  },
  subtitle: { fontSize: 24, lineHeight: 30, classes: 'font-display font-bold' },
  heading: { fontSize: 20, lineHeight: 26, classes: 'font-display font-bold' },
  body: { fontSize: 16, lineHeight: 23, classes: 'font-body font-normal' },
  strong: { fontSize: 16, lineHeight: 22, classes: 'font-body font-bold' },
  detail: { fontSize: 14, lineHeight: 19, classes: 'font-body font-normal' },
  label: { fontSize: 14, lineHeight: 19, classes: 'font-body font-semibold' },
  footnote: { fontSize: 12, lineHeight: 17, classes: 'font-body font-normal' },
  caption: { fontSize: 12, lineHeight: 16, classes: 'font-body font-bold' },
} as const;

const TALL_SCRIPT_LINE_HEIGHT_RATIO = 1.5;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/**
 * `variant` and `color` set the type; `className` is for layout and alignment.
 * React Native reads `text-left` as the layout's start, and `text-right` as its end.
 */
export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: TextProps): React.JSX.Element {
  const palette = usePalette();
  const { i18n } = useTranslation();
  const { fontSize, lineHeight, classes } = VARIANTS[variant];
  const textStyle = {
    color: palette[color],
    fontSize,
    lineHeight: hasTallScript(i18n.language)
      ? fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO
      : lineHeight,
  };
  return (
    <NativeText
      className={`text-left ${classes} ${className}`}
      style={[textStyle, style]}
      {...props}
    />
  );
}
