import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';

/** The bar shows this much while the file is being copied, which reports no progress. */
const MIN_VISIBLE_PERCENT = 4;

interface ImportProgressProps {
  fraction: number;
  onCancel(): void;
}

export function ImportProgress({
  fraction,
  onCancel,
}: ImportProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const percent = Math.round(100 * fraction);
  return (
    <ScrollView contentContainerClassName="grow px-5">
      <View
        accessible
        role="progressbar"
        aria-label={t('importSound.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="grow items-center justify-center gap-6 py-8"
      >
        <IconTile {...USER_SOUND_COVERS.imported} size={112} />
        <Text variant="subtitle" className="text-center">
          {t('importSound.reading')}
        </Text>
        <View className="h-1.5 w-56 rounded-full bg-control">
          <View
            className="h-1.5 rounded-full bg-primary"
            style={{ width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }}
          />
        </View>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </ScrollView>
  );
}
