import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDailySound } from '../../catalog/catalog-slice';
import { CatalogPlaceholder } from '../../components/CatalogPlaceholder';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { DailySoundCard } from './components/DailySoundCard';

export function HomeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dailySound = useSelector(selectDailySound);
  return (
    <Screen safeEdges="top">
      <TabHeader title={t('common.appName')} leading={<Logo size={34} />} />
      <ScrollView contentContainerClassName="grow px-5 pb-6 pt-1">
        {dailySound ? (
          <DailySoundCard key={dailySound.id} sound={dailySound} />
        ) : (
          <CatalogPlaceholder
            skeleton={<View className="h-80 rounded-[28px] bg-control" />}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
