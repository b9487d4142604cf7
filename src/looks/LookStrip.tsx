import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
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

/** Scrolls from edge to edge, and opens with the selected look in view. */
export function LookStrip({
  selectedLookId,
  onSelect,
  imageUri,
}: LookStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedCenterX = useRef(0);
  const viewportWidth = useRef(0);

  function centerSelectedLook(): void {
    if (selectedCenterX.current > 0 && viewportWidth.current > 0) {
      scrollViewRef.current?.scrollTo({
        x: selectedCenterX.current - viewportWidth.current / 2,
        animated: false,
      });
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
        centerSelectedLook();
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
              onPress={() => onSelect(lookId)}
              onLayout={({ nativeEvent: { layout } }) => {
                if (isSelected) {
                  selectedCenterX.current = layout.x + layout.width / 2;
                  centerSelectedLook();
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
              <Text
                variant={isSelected ? 'caption' : 'footnote'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`looks.names.${lookId}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
