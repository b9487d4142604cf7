import Crown from 'lucide-react-native/icons/crown';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { BenefitList } from '../components/BenefitList';
import { useIsCompact } from '../hooks/use-paywall-layout';

interface SuccessSectionProps {
  onContinue(): void;
}

export function SuccessSection({
  onContinue,
}: SuccessSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const title = t('paywall.success.title');
  useAnnouncement(title);

  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center px-5 pb-4 pt-2">
        <View className="-rotate-6">
          <IconTile icon={Crown} gradient="funny" size={isCompact ? 80 : 120} />
        </View>
        <Text role="heading" variant="hero" className="mt-6 text-center">
          {title}
        </Text>
        <Text className="mt-2 text-center">{t('paywall.success.message')}</Text>
        <Card className={`self-stretch p-5 ${isCompact ? 'mt-4' : 'mt-8'}`}>
          <BenefitList />
        </Card>
      </ScrollView>
      <Button
        label={t('paywall.success.action')}
        onPress={onContinue}
        className="mx-5"
      />
    </>
  );
}
