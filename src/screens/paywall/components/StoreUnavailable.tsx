import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { plansRequested } from '../../../billing/billing-slice';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';

export function StoreUnavailable(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t('paywall.unavailable.title');
  useAnnouncement(title);
  return (
    <>
      <Card
        role="alert"
        accessible
        className="items-center justify-center gap-1 px-5 py-5"
      >
        <Icon icon={CloudOff} size={28} color="muted" />
        <Text variant="strong" className="mt-1 text-center">
          {title}
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          {t('paywall.unavailable.message')}
        </Text>
      </Card>
      <Button
        label={t('common.retry')}
        icon={RotateCcw}
        onPress={() => dispatch(plansRequested())}
      />
    </>
  );
}
