import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraFlip } from '../hooks/use-camera-flip';
import { useGalleryButton } from '../hooks/use-gallery-button';
import { CameraNotice } from './CameraNotice';

interface NoCameraNoticeProps {
  onRetry(): void;
  onClose(): void;
}

export function NoCameraNotice({
  onRetry,
  onClose,
}: NoCameraNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { flipLabel, flipCamera } = useCameraFlip();
  const galleryButton = useGalleryButton();
  return (
    <CameraNotice
      icon={CameraOff}
      gradient="funny"
      title={t('camera.noCameraTitle')}
      message={t('camera.noCameraMessage')}
      actions={[
        { label: t('common.retry'), icon: RotateCcw, onPress: onRetry },
        {
          label: flipLabel,
          icon: SwitchCamera,
          variant: 'secondary',
          onPress() {
            flipCamera();
            onRetry();
          },
        },
        { ...galleryButton, variant: 'secondary' },
      ]}
      onClose={onClose}
    />
  );
}
