import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import type { DubLook } from '../../../dubs/dub';
import { MAX_LOOK_INTENSITY } from '../../../looks/looks';
import { LookStrip } from '../../../looks/LookStrip';
import { useServices } from '../../../services/services-context';
import { SliderHeader } from './SliderHeader';

const ACCESSIBILITY_STEP = 10;

interface LookSheetProps {
  isOpen: boolean;
  onClose(): void;
  look: DubLook;
  posterPath: string | null;
  onIntensityDrag(lookIntensity: number): void;
  onChange(look: DubLook): void;
}

export function LookSheet({
  isOpen,
  onClose,
  look: { lookId, lookIntensity },
  posterPath,
  onIntensityDrag,
  onChange,
}: LookSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { files } = useServices();
  const intensityText = String(lookIntensity);
  const doneButton = (
    <Pressable
      role="button"
      onPress={onClose}
      className="min-h-11 min-w-11 items-end justify-center active:opacity-70"
    >
      <Text variant="strong" color="primary-text">
        {t('common.done')}
      </Text>
    </Pressable>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('result.look')}
      headerAction={doneButton}
      isBackdropDimmed={false}
    >
      <View className="-mx-5 mb-4">
        <LookStrip
          selectedLookId={lookId}
          imageUri={posterPath ? files.getUri(posterPath) : undefined}
          onSelect={selectedLookId =>
            onChange({
              lookId: selectedLookId,
              // At an intensity of 0, choosing a look would change nothing.
              lookIntensity: lookIntensity || MAX_LOOK_INTENSITY,
            })
          }
        />
      </View>
      <SliderHeader label={t('result.intensity')} valueText={intensityText} />
      <View className="-mx-3">
        <Slider
          label={t('result.intensity')}
          valueText={intensityText}
          value={lookIntensity}
          minimum={0}
          maximum={MAX_LOOK_INTENSITY}
          step={1}
          accessibilityStep={ACCESSIBILITY_STEP}
          isDisabled={lookId === 'none'}
          onDrag={onIntensityDrag}
          onRelease={value => onChange({ lookId, lookIntensity: value })}
        />
      </View>
    </Sheet>
  );
}
