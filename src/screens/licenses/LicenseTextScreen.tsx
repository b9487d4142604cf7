import React from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { LeftToRightView } from '../../direction/LeftToRightView';
import type { StackScreenProps } from '../../navigation/routes';
import licenseData from './licenses.json';

export function LicenseTextScreen({
  route,
}: StackScreenProps<'LicenseText'>): React.JSX.Element {
  const { name, licenseId, paragraphIndexes } =
    licenseData.licenses[route.params.index];
  return (
    <Screen>
      <ScreenHeader title={licenseId} />
      <ScrollView>
        <LeftToRightView className="gap-4 px-5 pb-4 pt-2">
          <Text role="heading" variant="subtitle" className="px-1">
            {name}
          </Text>
          <Card className="gap-3 p-4">
            {paragraphIndexes.map((paragraphIndex, index) => (
              <Text key={index} variant="detail" accessibilityLanguage="en">
                {licenseData.paragraphs[paragraphIndex]}
              </Text>
            ))}
          </Card>
        </LeftToRightView>
      </ScrollView>
    </Screen>
  );
}
