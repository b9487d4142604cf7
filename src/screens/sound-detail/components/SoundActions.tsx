import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import type { SoundRef } from '../../../sounds/dubbable-sound';
import {
  useOpenCamera,
  useSoundAccess,
} from '../../../sounds/use-sound-access';
import { useVideoUpload } from '../../../uploads/use-video-upload';

interface SoundActionsProps {
  soundRef: SoundRef;
}

export function SoundActions({
  soundRef,
}: SoundActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLocked = useSoundAccess(soundRef) === 'locked';
  const openCamera = useOpenCamera();
  const { isPicking, uploadVideo } = useVideoUpload();
  return (
    <View className="gap-2.5 px-5 pt-2">
      <Button
        label={t('soundDetail.dub')}
        icon={isLocked ? Lock : Video}
        onPress={() => openCamera(soundRef)}
      />
      <Button
        label={t('soundDetail.useOnVideo')}
        icon={isLocked ? Lock : Images}
        variant="secondary"
        isLoading={isPicking}
        onPress={() => uploadVideo(soundRef)}
      />
    </View>
  );
}
