import React from 'react';
import { useTranslation } from 'react-i18next';
import { hasTallScript } from '../i18n/languages';
import { Text, type TextProps } from './Text';

interface OverlineProps extends Omit<TextProps, 'variant' | 'children'> {
  label: string;
}

/** A small uppercase label. */
export function Overline({
  label,
  className = '',
  ...props
}: OverlineProps): React.JSX.Element {
  const { language } = useTranslation().i18n;
  // Letter spacing breaks the joins of Arabic and Devanagari.
  const spacingClass = hasTallScript(language)
    ? 'tracking-normal'
    : 'tracking-wider';
  return (
    <Text
      variant="caption"
      className={`uppercase ${spacingClass} ${className}`}
      {...props}
    >
      {/* `uppercase` ignores the app language, and Turkish maps i to İ. */}
      {language === 'tr' ? label.toLocaleUpperCase(language) : label}
    </Text>
  );
}
