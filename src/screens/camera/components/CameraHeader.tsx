import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { formatDuration } from '../../../i18n/format-duration';
import type { DubbableSound } from '../../../sounds/dubbable-sound';
import { Pill } from './Pill';

interface CameraHeaderProps {
  sound: DubbableSound;
  onClose(): void;
}

export function CameraHeader({
  sound,
  onClose,
}: CameraHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4">
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="overlay"
        onPress={onClose}
      />
      <View className="me-[52px] flex-1 flex-row justify-center">
        <Pill
          leading={<Icon icon={Music} size={14} />}
          label={`${sound.title} · ${formatDuration(sound.durationMs)}`}
          maxLineCount={1}
        />
      </View>
    </View>
  );
}
