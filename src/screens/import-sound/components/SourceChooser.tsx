import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Timer from 'lucide-react-native/icons/timer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { MAX_FILE_MINUTES } from '../../../user-sounds/import-source';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';
import type { ImportErrorCode } from '../hooks/use-import-source';

export const ERROR_ICONS: Record<ImportErrorCode, LucideIcon> = {
  no_audio: VolumeX,
  too_long: Timer,
  unreadable: FileX,
  unsupported_codec: FileX,
  disk_full: HardDrive,
  failed: FileX,
};

interface SourceChooserProps {
  /** Why the last file was refused. */
  errorCode: ImportErrorCode | null;
  buttons: ButtonProps[];
}

export function SourceChooser({
  errorCode,
  buttons,
}: SourceChooserProps): React.JSX.Element {
  const { t } = useTranslation();
  const limits = { minutes: MAX_FILE_MINUTES };
  return (
    <ScrollView contentContainerClassName="grow px-5">
      {errorCode ? (
        <EmptyState
          icon={ERROR_ICONS[errorCode]}
          gradient="funny"
          title={t(`importSound.errors.${errorCode}.title`)}
          message={t(`importSound.errors.${errorCode}.message`, limits)}
        />
      ) : (
        <EmptyState
          {...USER_SOUND_COVERS.imported}
          title={t('importSound.chooseTitle')}
          message={t('importSound.chooseMessage', limits)}
        />
      )}
      <View className="gap-2">
        {buttons.map(button => (
          <Button key={button.label} {...button} />
        ))}
        <Text variant="footnote" color="muted" className="mt-1 text-center">
          {t('importSound.privacy')}
        </Text>
      </View>
    </ScrollView>
  );
}
