import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../components/IconButton';
import type { PreviewStatus } from './use-sound-preview';

interface PreviewButtonProps
  extends Pick<IconButtonProps, 'onPress' | 'size' | 'variant'> {
  /** The sound's title, for the accessible name. */
  title: string;
  status: PreviewStatus;
}

export function PreviewButton({
  title,
  status,
  ...buttonProps
}: PreviewButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isActive = status === 'playing' || status === 'loading';
  return (
    <IconButton
      icon={isActive ? Pause : Play}
      label={t(isActive ? 'sound.pauseTitle' : 'sound.playTitle', { title })}
      isFilled
      isLoading={status === 'loading'}
      {...buttonProps}
    />
  );
}
