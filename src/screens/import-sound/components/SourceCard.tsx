import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/format-duration';
import type { ImportSource } from '../../../user-sounds/import-source';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';

interface SourceCardProps {
  source: ImportSource;
  isDisabled: boolean;
  onChange(): void;
}

export function SourceCard({
  source,
  isDisabled,
  onChange,
}: SourceCardProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconTile {...USER_SOUND_COVERS.imported} size={48} />
      <View className="flex-1 items-start">
        <Text
          variant="strong"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="max-w-full"
        >
          {source.name ?? t('importSound.unnamedSource')}
        </Text>
        <Text variant="detail" color="muted">
          {formatDuration(source.durationMs)}
        </Text>
      </View>
      <Button
        label={t('importSound.change')}
        variant="secondary"
        size="small"
        isDisabled={isDisabled}
        onPress={onChange}
      />
    </Card>
  );
}
