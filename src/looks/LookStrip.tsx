import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../components/Text';
import { FilteredImage } from './FilteredImage';
import { getLookMatrix, LOOK_IDS, type LookId } from './looks';
import { SamplePortrait } from './SamplePortrait';

interface LookThumbnailProps {
  lookId: LookId;
  imageUri?: string;
}

const LookThumbnail = React.memo(function LookThumbnailContent({
  lookId,
  imageUri,
}: LookThumbnailProps): React.JSX.Element {
  const colorMatrix = getLookMatrix(lookId);
  return (
    <View
      aria-hidden
      className="h-12 w-12 overflow-hidden rounded-full bg-control"
    >
      {imageUri ? (
        <FilteredImage uri={imageUri} colorMatrix={colorMatrix} />
      ) : (
        <SamplePortrait colorMatrix={colorMatrix} />
      )}
    </View>
  );
});

interface LookStripProps {
  selectedLookId: LookId;
  onSelect(lookId: LookId): void;
  /** An unfiltered frame for the thumbnails; without one they show a drawn portrait. */
  imageUri?: string;
}

/** Scrolls from edge to edge, and keeps the selected look in view. */
export function LookStrip({
  selectedLookId,
  onSelect,
  imageUri,
}: LookStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const centerXByLook = useRef(new Map<LookId, number>()).current;
  const viewportWidth = useRef(0);

  function centerLook(lookId: LookId, animated = false): void {
    const centerX = centerXByLook.get(lookId);
    if (centerX !== undefined && viewportWidth.current > 0) {
      const x = Math.max(0, centerX - viewportWidth.current / 2);
      scrollViewRef.current?.scrollTo({ x, animated });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      onLayout={({ nativeEvent: { layout } }) => {
        viewportWidth.current = layout.width;
        centerLook(selectedLookId);
      }}
    >
      <View
        role="radiogroup"
        aria-label={t('looks.label')}
        className="flex-row gap-1.5 px-4"
      >
        {LOOK_IDS.map(lookId => {
          const isSelected = lookId === selectedLookId;
          return (
            <Pressable
              key={lookId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(lookId);
                centerLook(lookId, !isMotionReduced);
              }}
              onLayout={({ nativeEvent: { layout } }) => {
                centerXByLook.set(lookId, layout.x + layout.width / 2);
                if (isSelected) {
                  centerLook(lookId);
                }
              }}
              className="items-center gap-1 active:opacity-70"
            >
              <View
                className={`rounded-full border-2 p-0.5 ${
                  isSelected ? 'border-foreground' : 'border-transparent'
                }`}
              >
                <LookThumbnail lookId={lookId} imageUri={imageUri} />
              </View>
              <Text variant="caption" maxFontSizeMultiplier={1.3}>
                {t(`looks.names.${lookId}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
