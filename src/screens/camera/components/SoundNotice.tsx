import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { CameraNotice } from './CameraNotice';

const CONTENT_BY_PROBLEM = {
  offline: {
    icon: WifiOff,
    titleKey: 'sound.connectToDownload',
    messageKey: 'camera.offlineMessage',
  },
  failed: {
    icon: CloudOff,
    titleKey: 'sound.downloadFailed',
    messageKey: 'camera.downloadFailedMessage',
  },
  diskFull: {
    icon: HardDrive,
    titleKey: 'sound.downloadFailed',
    messageKey: 'dubs.exportFailed.diskFull',
  },
  unplayable: {
    icon: VolumeOff,
    titleKey: 'camera.playbackFailedTitle',
    messageKey: 'camera.playbackFailedMessage',
  },
  missing: {
    icon: VolumeOff,
    titleKey: 'camera.soundMissingTitle',
    messageKey: 'camera.soundMissingMessage',
  },
} as const;

interface SoundNoticeProps {
  problem: keyof typeof CONTENT_BY_PROBLEM;
  onRetry?(): void;
  onClose(): void;
}

export function SoundNotice({
  problem,
  onRetry,
  onClose,
}: SoundNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { icon, titleKey, messageKey } = CONTENT_BY_PROBLEM[problem];
  const action = onRetry
    ? { label: t('common.retry'), icon: RotateCcw, onPress: onRetry }
    : { label: t('common.back'), onPress: onClose };
  return (
    <CameraNotice
      icon={icon}
      gradient="chill"
      title={t(titleKey)}
      message={t(messageKey)}
      actions={[action]}
      onClose={onClose}
    />
  );
}
