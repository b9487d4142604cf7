import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/format-duration';
import type { PickedVideo } from '../../../uploads/picked-video';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoCardProps {
  video: PickedVideo;
}

export function VideoCard({ video }: VideoCardProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <VideoThumbnail video={video} size={72} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">
          {t('uploads.yourVideo', {
            duration: formatDuration(video.durationMs),
          })}
        </Text>
        <Text variant="detail" color="muted">
          {t('uploads.lengthHint')}
        </Text>
      </View>
    </Card>
  );
}
