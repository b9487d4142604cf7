import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import type { PreviewStatus } from '../../../playback/use-sound-preview';
import { ROW_COVER_SIZE, SoundRow } from '../../../sounds/components/SoundRow';
import {
  useOpenCamera,
  useSoundAccess,
} from '../../../sounds/use-sound-access';
import { useUserSoundDetails } from '../../../user-sounds/use-user-sound-details';
import type { UserSound } from '../../../user-sounds/user-sound';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';
import { useIsNarrow } from '../hooks/use-is-narrow';

interface UserSoundRowProps {
  sound: UserSound;
  previewStatus: PreviewStatus;
  onTogglePreview(): void;
  onOpenMenu(): void;
}

export function UserSoundRow({
  sound,
  previewStatus,
  onTogglePreview,
  onOpenMenu,
}: UserSoundRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const soundRef = { type: 'user', id: sound.id } as const;
  const isNarrow = useIsNarrow();
  const openCamera = useOpenCamera();
  const isLocked = useSoundAccess(soundRef) === 'locked';
  const label = t('mySounds.dubTitle', { title: sound.name });
  return (
    <SoundRow
      title={sound.name}
      details={useUserSoundDetails(sound)}
      cover={
        <IconTile {...USER_SOUND_COVERS[sound.kind]} size={ROW_COVER_SIZE} />
      }
      previewStatus={previewStatus}
      onTogglePreview={onTogglePreview}
      onPress={onTogglePreview}
      trailing={
        <>
          <Button
            label={t('mySounds.dub')}
            accessibleName={
              isLocked ? t('mySounds.lockedLabel', { label }) : label
            }
            icon={isLocked && !isNarrow ? Lock : undefined}
            variant="secondary"
            size="small"
            onPress={() => openCamera(soundRef)}
            className="ms-2"
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('mySounds.moreForTitle', { title: sound.name })}
            variant="plain"
            iconColor="muted"
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
