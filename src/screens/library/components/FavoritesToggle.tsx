import Heart from 'lucide-react-native/icons/heart';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SURFACES } from '../../../components/surface-variants';
import { Text } from '../../../components/Text';

interface FavoritesToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function FavoritesToggle({
  isOn,
  onChange,
}: FavoritesToggleProps): React.JSX.Element {
  const { t } = useTranslation();
  const { backgroundClass, contentColor } =
    SURFACES[isOn ? 'primary' : 'secondary'];
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 flex-row items-center gap-2 rounded-full px-4 active:opacity-70 ${backgroundClass}`}
    >
      <Icon icon={Heart} size={16} color={contentColor} isFilled={isOn} />
      <Text variant="label" color={contentColor} maxFontSizeMultiplier={1.3}>
        {t('library.favorites')}
      </Text>
    </Pressable>
  );
}
