import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { GeneralSection } from './sections/GeneralSection';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="px-5 pb-4 pt-1">
        <GeneralSection />
      </ScrollView>
    </Screen>
  );
}
