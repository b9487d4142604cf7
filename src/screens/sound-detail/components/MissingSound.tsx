import { useNavigation } from '@react-navigation/native';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectManifest } from '../../../catalog/catalog-slice';
import { CatalogPlaceholder } from '../../../components/CatalogPlaceholder';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

/** The screen for a sound that left the catalog, or whose catalog has not loaded. */
export function MissingSound(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCatalog = useSelector(selectManifest) !== null;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollView contentContainerClassName="grow px-5">
        {hasCatalog ? (
          <EmptyState
            icon={VolumeOff}
            gradient="chill"
            title={t('soundDetail.missingTitle')}
            message={t('soundDetail.missingMessage')}
            action={{
              label: t('soundDetail.browse'),
              onPress: () =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Library', params: { mood: null } },
                  { pop: true },
                ),
            }}
          />
        ) : (
          <CatalogPlaceholder
            skeleton={<View className="mt-2 h-52 rounded-card bg-control" />}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
