import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/use-announcement';
import { FilteredImage } from '../../looks/FilteredImage';
import { getLookMatrix } from '../../looks/looks';
import { useServices } from '../../services/services-context';
import {
  getCurrentOutputPath,
  hasSameLook,
  type Dub,
  type DubLook,
} from '../dub';
import { useComposeError } from '../dub-hooks';
import { ComposeProgress } from './ComposeProgress';
import { LoopingVideo } from './LoopingVideo';

/** With less height to spare, the clip lines up with the controls at the top. */
const MIN_CENTERING_SLACK = 64;

interface ClipPlayerProps {
  dub: Dub;
  /** The look to show, as a still frame until the output has it. */
  look?: DubLook;
}

/** The clip in any state, as large as its aspect ratio allows in the space that is left. */
export function ClipPlayer({
  dub,
  look = dub,
}: ClipPlayerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { files } = useServices();
  const [wasReadyAtMount] = useState(dub.status === 'ready');
  useAnnouncement(
    !wasReadyAtMount && dub.status === 'ready' ? t('dubs.composed') : null,
  );
  const [bounds, setBounds] = useState<LayoutRectangle>();
  const hasFailed = useComposeError(dub) !== null;
  const width = bounds
    ? Math.min(bounds.width, bounds.height * dub.aspectRatio)
    : 0;
  const height = width / dub.aspectRatio;
  const slack = (bounds?.height ?? 0) - height;
  const top = slack < MIN_CENTERING_SLACK ? 0 : slack / 2;
  const poster = dub.posterPath !== null && (
    <FilteredImage
      uri={files.getUri(dub.posterPath)}
      colorMatrix={getLookMatrix(look.lookId, look.lookIntensity)}
    />
  );
  return (
    <View
      className="flex-1 items-center"
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      <View
        className="absolute overflow-hidden rounded-card bg-card"
        style={{ top, width, height }}
      >
        {dub.outputPath ? (
          <>
            <LoopingVideo
              key={dub.outputPath}
              path={dub.outputPath}
              durationMs={dub.durationMs}
              poster={poster}
              isCovered={!hasFailed && !hasSameLook(look, dub.outputEdits)}
            />
            {!hasFailed && !getCurrentOutputPath(dub) && (
              <View className="pointer-events-none absolute inset-x-0 top-3 items-center">
                <ComposeProgress dubId={dub.id} size="small" />
              </View>
            )}
          </>
        ) : (
          <>
            {poster}
            <View className="flex-1 items-center justify-end bg-scrim/30 pb-5">
              {hasFailed ? (
                <View className="rounded-full bg-scrim/70 p-3">
                  <Icon icon={TriangleAlert} size={28} color="white" />
                </View>
              ) : (
                <ComposeProgress dubId={dub.id} size="large" />
              )}
            </View>
          </>
        )}
      </View>
    </View>
  );
}
