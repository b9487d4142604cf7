import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { useGalleryButton } from '../hooks/use-gallery-button';
import { CameraNotice } from './CameraNotice';

interface PermissionNoticeProps {
  permission: 'prompting' | 'undetermined' | 'denied';
  onRequest(): void;
  onClose(): void;
}

export function PermissionNotice({
  permission,
  onRequest,
  onClose,
}: PermissionNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const galleryButton = useGalleryButton();
  const isDenied = permission === 'denied';
  const action = isDenied
    ? {
        label: t('common.openSettings'),
        icon: Settings,
        onPress: () => device.openSettings(),
      }
    : {
        label: t('camera.allowAccess'),
        isLoading: permission === 'prompting',
        onPress: onRequest,
      };
  return (
    <CameraNotice
      icon={isDenied ? CameraOff : Camera}
      title={t('camera.permissionTitle')}
      message={t('camera.permissionMessage')}
      actions={[action, { ...galleryButton, variant: 'secondary' }]}
      onClose={onClose}
    />
  );
}
