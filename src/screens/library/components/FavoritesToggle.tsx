import Heart from 'lucide-react-native/icons/heart';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SURFACES } from '../../../components/surface-variants';
import { Text } from '../../../components/Text';

/** In a narrower window, or at a larger text size, the label would cover the title. */
const MIN_LABELED_WIDTH = 360;

interface FavoritesToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function FavoritesToggle({
  isOn,
  onChange,
}: FavoritesToggleProps): React.JSX.Element {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_LABELED_WIDTH;
  const label = t('library.favorites');
  const { backgroundClass, contentColor } =
    SURFACES[isOn ? 'primary' : 'secondary'];
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${backgroundClass} ${
        hasLabel ? 'px-4' : ''
      }`}
    >
      <Icon
        icon={Heart}
        size={hasLabel ? 16 : 22}
        color={contentColor}
        isFilled={isOn}
      />
      {hasLabel && (
        <Text variant="label" color={contentColor}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
