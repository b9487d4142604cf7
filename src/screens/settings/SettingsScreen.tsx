import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DataSection } from './sections/DataSection';
import { GeneralSection } from './sections/GeneralSection';
import { ReminderSection } from './sections/ReminderSection';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="px-5 pb-4 pt-1">
        <GeneralSection />
        <ReminderSection />
        <DataSection />
      </ScrollView>
    </Screen>
  );
}
