import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLegalLinks } from '../../../billing/use-legal-links';
import { Text } from '../../../components/Text';

export function LegalLinks(): React.JSX.Element {
  const { t } = useTranslation();
  const links = useLegalLinks();
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ id, open }) => (
        <Pressable
          key={id}
          role="link"
          onPress={open}
          className="min-h-11 justify-center px-3 active:opacity-70"
        >
          <Text variant="footnote" color="muted" className="underline">
            {t(`paywall.${id}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
