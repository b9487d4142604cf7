import React from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { LicenseRow } from './components/LicenseRow';
import licenseData from './licenses.json';

export function LicensesScreen({
  navigation,
}: StackScreenProps<'Licenses'>): React.JSX.Element {
  const { t } = useTranslation();
  const { licenses } = licenseData;
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerClassName="px-5 pb-4"
        ListHeaderComponent={
          <Text color="muted" className="mb-4 mt-2 px-1">
            {t('settings.licensesIntro')}
          </Text>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, licenseId }, index }) => (
          <LicenseRow
            name={name}
            licenseId={licenseId}
            isFirst={index === 0}
            isLast={index === licenses.length - 1}
            onPress={() => navigation.navigate('LicenseText', { index })}
          />
        )}
      />
    </Screen>
  );
}
