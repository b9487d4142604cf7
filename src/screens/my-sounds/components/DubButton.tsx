import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import {
  useOpenCamera,
  useSoundAccess,
} from '../../../sounds/use-sound-access';
import type { UserSound } from '../../../user-sounds/user-sound';
import { useIsNarrow } from '../hooks/use-is-narrow';

interface DubButtonProps {
  sound: UserSound;
}

/** Shows only an icon in a narrow row, which leaves the room to the sound's name. */
export function DubButton({ sound }: DubButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const soundRef = { type: 'user', id: sound.id } as const;
  const isNarrow = useIsNarrow();
  const openCamera = useOpenCamera();
  const isLocked = useSoundAccess(soundRef) === 'locked';
  const label = t('mySounds.dubTitle', { title: sound.name });
  const accessibleName = isLocked
    ? t('mySounds.lockedLabel', { label })
    : label;
  return (
    <View className="ms-2">
      {isNarrow ? (
        <IconButton
          icon={isLocked ? Lock : Video}
          label={accessibleName}
          onPress={() => openCamera(soundRef)}
        />
      ) : (
        <Button
          label={t('mySounds.dub')}
          accessibleName={accessibleName}
          icon={isLocked ? Lock : undefined}
          variant="secondary"
          size="small"
          onPress={() => openCamera(soundRef)}
        />
      )}
    </View>
  );
}
