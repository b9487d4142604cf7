import React from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../../../services/services-context';
import type { PickedVideo } from '../../../uploads/picked-video';

interface VideoThumbnailProps {
  video: PickedVideo;
  /** The length of the longer side. */
  size: number;
}

export function VideoThumbnail({
  video: { thumbPath, aspectRatio },
  size,
}: VideoThumbnailProps): React.JSX.Element {
  const { files } = useServices();
  const width = size * Math.min(aspectRatio, 1);
  return (
    <View
      className="overflow-hidden rounded-xl bg-control"
      style={{ width, height: width / aspectRatio }}
    >
      <Image
        source={{ uri: files.getUri(thumbPath) }}
        resizeMode="cover"
        className="absolute inset-0"
      />
    </View>
  );
}
