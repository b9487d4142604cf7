import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useIsShortWindow } from '../../../components/use-is-short-window';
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
  // In a short window the buttons share a row, to leave room for the transcript.
  const isStacked = !useIsShortWindow();
  const uploadIcon = isLocked ? Lock : Images;
  return (
    <View
      className={`gap-2.5 px-5 pt-2 ${isStacked ? '' : 'flex-row flex-wrap'}`}
    >
      <Button
        label={t('soundDetail.dub')}
        icon={isLocked ? Lock : Video}
        className="max-w-full grow"
        onPress={() => openCamera(soundRef)}
      />
      <Button
        label={t('soundDetail.useOnVideo')}
        icon={isStacked ? uploadIcon : undefined}
        variant="secondary"
        isLoading={isPicking}
        className="max-w-full grow"
        onPress={() => uploadVideo(soundRef)}
      />
    </View>
  );
}
