import BellOff from 'lucide-react-native/icons/bell-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useServices } from '../../../services/services-context';

export function BlockedNotice(): React.JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const message = t('settings.reminder.blocked');
  return (
    <View className="pb-4 pt-1">
      <Banner icon={BellOff} iconColor="pro" message={message} />
      <Button
        label={t('common.openSettings')}
        variant="secondary"
        size="small"
        onPress={device.openSettings}
        className="mx-4 mt-1"
      />
    </View>
  );
}
