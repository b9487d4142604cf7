import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Badge } from '../../../components/Badge';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { ComposeProgress } from '../../../dubs/components/ComposeProgress';
import { useDub } from '../../../dubs/dub-hooks';
import { composeRequested } from '../../../dubs/dubs-slice';
import { formatDuration } from '../../../i18n/format-duration';
import { useServices } from '../../../services/services-context';
import { usePalette } from '../../../theme/theme';

interface DubTileProps {
  dubId: string;
}

export const DubTile = React.memo(function DubTileContent({
  dubId,
}: DubTileProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { files } = useServices();
  const { scrim } = usePalette();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dub = useDub(dubId);
  if (!dub) {
    return null;
  }
  const imagePath = dub.thumbPath ?? dub.posterPath;
  const isReady = dub.status === 'ready';
  const durationText = formatDuration(dub.durationMs);
  const details = isReady ? durationText : t('myDubs.unfinished');
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="button"
        aria-label={t('myDubs.tileLabel', { title: dub.title, details })}
        onPress={() => navigation.navigate('DubPlayer', { dubId })}
        className={`aspect-[9/16] overflow-hidden rounded-2xl active:opacity-70 ${
          isReady ? 'bg-control' : 'bg-muted'
        }`}
      >
        {imagePath !== null && (
          <Image
            source={{ uri: files.getUri(imagePath) }}
            resizeMode="cover"
            className="absolute inset-0"
          />
        )}
        {/* Overlaps the edges, which a fractional tile width would leave uncovered. */}
        <View className="absolute -inset-px">
          <Gradient
            stops={[
              { offset: 0.45, color: scrim, opacity: isReady ? 0 : 0.7 },
              { offset: 0.9, color: scrim, opacity: 0.85 },
            ]}
          />
        </View>
        <View className="flex-1 items-start p-2">
          {dub.aiMade && isReady && (
            <Badge label={t('dubs.aiBadge')} variant="overlay" />
          )}
          <View className="flex-1" />
          <Text
            variant="caption"
            color="white"
            numberOfLines={isReady ? 2 : 1}
            maxFontSizeMultiplier={1.3}
            className="max-w-full"
          >
            {dub.title}
          </Text>
          <Text variant="footnote" color="white" maxFontSizeMultiplier={1.3}>
            {durationText}
          </Text>
        </View>
      </Pressable>
      {dub.status === 'composing' && (
        <View className="pointer-events-none absolute inset-x-0 top-[28%]">
          <ComposeProgress dubId={dubId} size="regular" />
        </View>
      )}
      {dub.status === 'failed' && (
        <View className="absolute top-[20%] items-center gap-2 self-center">
          <Icon icon={TriangleAlert} color="white" />
          <IconButton
            icon={RotateCw}
            label={t('common.retry')}
            variant="white"
            onPress={() => dispatch(composeRequested({ dubId }))}
          />
        </View>
      )}
    </View>
  );
});
