import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import type { PreviewStatus } from '../../../playback/use-sound-preview';
import { ROW_COVER_SIZE, SoundRow } from '../../../sounds/components/SoundRow';
import { useUserSoundDetails } from '../../../user-sounds/use-user-sound-details';
import type { UserSound } from '../../../user-sounds/user-sound';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';
import { DubButton } from './DubButton';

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
          <DubButton sound={sound} />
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
