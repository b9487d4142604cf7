import Play from 'lucide-react-native/icons/play';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { LeftToRightView } from '../../direction/LeftToRightView';
import { useServices } from '../../services/services-context';
import { useIsScreenActive } from '../use-is-screen-active';

interface LoopingVideoProps {
  path: string;
  durationMs: number;
  /** Covers the video until its first frame shows. */
  poster: React.ReactNode;
  /** Pauses the video and keeps `poster` over it. */
  isCovered: boolean;
}

/** Fills its parent, and pauses on a tap. Its state belongs to one file, so key it by `path`. */
export function LoopingVideo({
  path,
  durationMs,
  poster,
  isCovered,
}: LoopingVideoProps): React.JSX.Element {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );
  const [isPaused, setIsPaused] = useState(false);
  const playedFraction = useSharedValue(0);
  const playedStyle = useAnimatedStyle(() => ({
    width: `${100 * playedFraction.get()}%`,
  }));

  if (status === 'failed') {
    return (
      <View className="flex-1">
        {poster}
        <View className="flex-1 items-center justify-center gap-3 bg-scrim/70 px-3">
          <Text role="alert" variant="strong" className="text-center">
            {t('dubs.playbackFailed')}
          </Text>
          <Button
            label={t('common.retry')}
            variant="white"
            size="small"
            onPress={() => setStatus('loading')}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1">
      <VideoPlayer
        path={path}
        isPlaying={isScreenActive && !isPaused && !isCovered}
        resizeMode="cover"
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        onProgress={positionMs =>
          playedFraction.set(Math.min(positionMs / durationMs, 1))
        }
      />
      {(isCovered || status === 'loading') && poster}
      {!isCovered && (
        <Pressable
          role="button"
          aria-label={t(isPaused ? 'common.play' : 'common.pause')}
          onPress={() => setIsPaused(!isPaused)}
          className="absolute inset-0 items-center justify-center active:bg-scrim/20"
        >
          {isPaused && (
            <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/50">
              <Icon icon={Play} size={28} color="white" isFilled />
            </View>
          )}
          <LeftToRightView className="absolute inset-x-3.5 bottom-3 h-[3px] flex-row overflow-hidden rounded-full bg-white/30">
            <Animated.View style={playedStyle}>
              <View className="flex-1 bg-white" />
            </Animated.View>
          </LeftToRightView>
        </Pressable>
      )}
    </View>
  );
}
