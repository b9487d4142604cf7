import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { PickedVideo } from '../../../uploads/picked-video';
import { VideoThumbnail } from './VideoThumbnail';

interface SoundDownloadNoticeProps {
  video: PickedVideo;
}

/** Dark like Result, which replaces it at once when the sound is already on the device. */
export function SoundDownloadNotice({
  video,
}: SoundDownloadNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen isAlwaysDark>
      <ScreenHeader />
      <View className="flex-1 items-center justify-center gap-6 px-5 pb-16">
        <VideoThumbnail video={video} size={280} />
        <View role="status" className="flex-row items-center gap-3">
          <Spinner />
          <Text variant="strong" className="shrink">
            {t('camera.downloading')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
