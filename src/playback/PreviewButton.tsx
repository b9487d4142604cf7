import React from 'react';
import { IconButton, type IconButtonProps } from '../components/IconButton';
import { usePreviewControl } from './use-preview-control';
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
  const control = usePreviewControl(title, status);
  return <IconButton {...control} isFilled {...buttonProps} />;
}
