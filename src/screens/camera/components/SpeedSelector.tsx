import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { getFormatLocale } from '../../../i18n/format-locale';
import { SPEEDS, type Speed } from '../../../recording/recording-options';

function getHintName(speed: Speed): 'slow' | 'normal' | 'fast' {
  if (speed === 1) {
    return 'normal';
  }
  return speed < 1 ? 'slow' : 'fast';
}

interface SpeedSelectorProps {
  selectedSpeed: Speed;
  onSelect(speed: Speed): void;
}

export function SpeedSelector({
  selectedSpeed,
  onSelect,
}: SpeedSelectorProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  return (
    <View className="items-center gap-1.5 px-4">
      <View
        role="radiogroup"
        aria-label={t('camera.speed')}
        className="w-full max-w-[336px] flex-row rounded-full bg-scrim/60 px-0.5"
      >
        {SPEEDS.map(speed => {
          const isSelected = speed === selectedSpeed;
          return (
            <Pressable
              key={speed}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(speed)}
              className="h-11 flex-1 px-0.5 py-1 active:opacity-70"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full ${
                  isSelected ? 'bg-white' : 'bg-transparent'
                }`}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'ink' : 'white'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.15}
                >
                  {`${speed.toLocaleString(getFormatLocale(i18n.language))}×`}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <Text
        variant="footnote"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {t(`camera.speedHints.${getHintName(selectedSpeed)}`)}
      </Text>
    </View>
  );
}
