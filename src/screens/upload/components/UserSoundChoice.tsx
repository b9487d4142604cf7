import React from 'react';
import { IconTile } from '../../../components/IconTile';
import {
  ROW_COVER_SIZE,
  SoundRow,
  type SoundRowProps,
} from '../../../sounds/components/SoundRow';
import { useSoundAccess } from '../../../sounds/use-sound-access';
import { useUserSoundDetails } from '../../../user-sounds/use-user-sound-details';
import type { UserSound } from '../../../user-sounds/user-sound';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';

interface UserSoundChoiceProps
  extends Pick<SoundRowProps, 'previewStatus' | 'onTogglePreview' | 'onPress'> {
  sound: UserSound;
}

export function UserSoundChoice({
  sound,
  ...rowProps
}: UserSoundChoiceProps): React.JSX.Element {
  return (
    <SoundRow
      title={sound.name}
      details={useUserSoundDetails(sound)}
      cover={
        <IconTile {...USER_SOUND_COVERS[sound.kind]} size={ROW_COVER_SIZE} />
      }
      isLocked={useSoundAccess({ type: 'user', id: sound.id }) === 'locked'}
      {...rowProps}
    />
  );
}
