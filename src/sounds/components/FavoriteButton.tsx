import Heart from 'lucide-react-native/icons/heart';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import type { Sound } from '../../api/types';
import {
  favoriteToggled,
  selectFavoriteIds,
  type SoundListsRootState,
} from '../../catalog/sound-lists-slice';
import { IconButton } from '../../components/IconButton';
import { useSoundTitle } from '../use-sound-title';

interface FavoriteButtonProps {
  sound: Sound;
  variant: 'plain' | 'secondary';
}

export function FavoriteButton({
  sound,
  variant,
}: FavoriteButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = useSoundTitle(sound);
  const isFavorite = useSelector((state: SoundListsRootState) =>
    selectFavoriteIds(state).has(sound.id),
  );
  const outlineColor = variant === 'plain' ? 'muted' : 'foreground';
  return (
    <IconButton
      icon={Heart}
      label={t(isFavorite ? 'sound.removeFavorite' : 'sound.addFavorite', {
        title,
      })}
      variant={variant}
      iconColor={isFavorite ? 'primary-text' : outlineColor}
      isFilled={isFavorite}
      onPress={() => dispatch(favoriteToggled(sound.id))}
    />
  );
}
