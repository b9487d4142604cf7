import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import type { Dub } from '../../../dubs/dub';
import { formatDuration } from '../../../i18n/format-duration';
import { getFormatLocale } from '../../../i18n/format-locale';

interface DubCaptionProps {
  dub: Dub;
}

export function DubCaption({ dub }: DubCaptionProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const dateText = new Date(dub.createdAt).toLocaleDateString(
    getFormatLocale(i18n.language),
    {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    },
  );
  return (
    <>
      <View className="flex-1 items-start">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="max-w-full"
        >
          {dub.title}
        </Text>
        <Text variant="footnote" color="muted" maxFontSizeMultiplier={1.4}>
          {`${dateText} · ${formatDuration(dub.durationMs)}`}
        </Text>
      </View>
      {dub.aiMade && <Badge label={t('dubs.aiBadge')} variant="secondary" />}
    </>
  );
}
