import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services-context';
import { AboutSection } from './sections/AboutSection';
import { DataSection } from './sections/DataSection';
import { GeneralSection } from './sections/GeneralSection';
import { ReminderSection } from './sections/ReminderSection';
import { SubscriptionSection } from './sections/SubscriptionSection';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="px-5 pb-2 pt-1">
        <SubscriptionSection />
        <GeneralSection />
        <ReminderSection />
        <AboutSection />
        <DataSection />
        <Text variant="footnote" color="muted" className="mt-5 text-center">
          {t('settings.version', { version: device.getAppVersion() })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
