import React from 'react';
import type { Sound } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { CATEGORY_ICONS } from '../sound-icons';

interface SoundCoverProps {
  sound: Pick<Sound, 'mood' | 'category'>;
  size: number;
}

/** A library sound's artwork: its category's icon on its mood's gradient. */
export function SoundCover({
  sound,
  size,
}: SoundCoverProps): React.JSX.Element {
  return (
    <IconTile
      icon={CATEGORY_ICONS[sound.category]}
      gradient={sound.mood}
      size={size}
    />
  );
}
