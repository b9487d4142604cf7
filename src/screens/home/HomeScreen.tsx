import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDailySound } from '../../catalog/catalog-slice';
import { useCatalogRefresh } from '../../catalog/use-catalog-refresh';
import { CatalogPlaceholder } from '../../components/CatalogPlaceholder';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useSoundPreview } from '../../playback/use-sound-preview';
import { OfflineBanner } from '../../sounds/components/OfflineBanner';
import { DailySoundCard } from './components/DailySoundCard';
import { HomeSkeleton } from './components/HomeSkeleton';
import { LanguageSection } from './components/LanguageSection';
import { MoodSection } from './components/MoodSection';
import { RecentSection } from './components/RecentSection';
import { UploadCard } from './components/UploadCard';
import { selectLanguageSound } from './home-selectors';

export function HomeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dailySound = useSelector(selectDailySound);
  const languageSound = useSelector(selectLanguageSound);
  const preview = useSoundPreview(
    ({ id }) => id === dailySound?.id || id === languageSound?.id,
  );
  const refreshControl = useCatalogRefresh();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen safeEdges="top">
      <TabHeader
        title={t('common.appName')}
        leading={<Logo size={34} />}
        trailing={
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerClassName="grow px-5 pb-6 pt-1"
      >
        <OfflineBanner />
        {dailySound ? (
          <>
            <DailySoundCard sound={dailySound} preview={preview} />
            <MoodSection />
            <RecentSection />
            {languageSound && (
              <LanguageSection sound={languageSound} preview={preview} />
            )}
            <UploadCard />
          </>
        ) : (
          <CatalogPlaceholder skeleton={<HomeSkeleton />} />
        )}
      </ScrollView>
      {preview.player}
    </Screen>
  );
}
