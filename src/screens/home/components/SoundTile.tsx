import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Sound } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SoundCover } from '../../../sounds/components/SoundCover';
import { useSoundAccess } from '../../../sounds/use-sound-access';
import { useSoundTitle } from '../../../sounds/use-sound-title';

const TILE_WIDTH = 100;

interface SoundTileProps {
  sound: Sound;
}

export function SoundTile({ sound }: SoundTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSoundTitle(sound);
  const isLocked =
    useSoundAccess({ type: 'library', id: sound.id }) === 'locked';
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? `${title}, ${t('sound.proOnly')}` : title}
      onPress={() => navigation.navigate('SoundDetail', { soundId: sound.id })}
      className="items-start gap-2 active:opacity-70"
      style={{ width: TILE_WIDTH }}
    >
      <SoundCover sound={sound} size={TILE_WIDTH} />
      {isLocked && (
        <View className="absolute end-2 top-2 rounded-full bg-card p-1.5">
          <Icon icon={Lock} size={14} color="pro" />
        </View>
      )}
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Pressable>
  );
}
