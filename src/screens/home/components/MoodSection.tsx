import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SOUND_MOODS } from '../../../catalog/manifest-schema';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { MOOD_ICONS } from '../../../sounds/sound-icons';
import { HomeSection } from './HomeSection';

export function MoodSection(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeSection title={t('home.pickMood')}>
      <View className="flex-row flex-wrap gap-2">
        {SOUND_MOODS.map(mood => (
          <Pressable
            key={mood}
            role="button"
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Library',
                params: { mood },
              })
            }
            className="min-h-11 grow flex-row items-center gap-2 rounded-full bg-card pe-3 ps-1.5 active:opacity-70"
          >
            <IconTile
              icon={MOOD_ICONS[mood]}
              gradient={mood}
              size={32}
              isRound
            />
            <Text variant="label">{t(`sound.moods.${mood}`)}</Text>
          </Pressable>
        ))}
      </View>
    </HomeSection>
  );
}
