import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRecentSounds, selectStarterSounds } from '../home-selectors';
import { HomeSection } from './HomeSection';
import { SoundTile } from './SoundTile';

/** The sounds last dubbed or, before the first dub, free ones to start with. */
export function RecentSection(): React.JSX.Element | null {
  const { t } = useTranslation();
  const recentSounds = useSelector(selectRecentSounds);
  const starterSounds = useSelector(selectStarterSounds);
  const hasRecent = recentSounds.length > 0;
  const sounds = hasRecent ? recentSounds : starterSounds;
  if (sounds.length === 0) {
    return null;
  }
  return (
    <HomeSection title={t(hasRecent ? 'home.recent' : 'home.starters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-3 px-5"
      >
        {sounds.map(sound => (
          <SoundTile key={sound.id} sound={sound} />
        ))}
      </ScrollView>
    </HomeSection>
  );
}
