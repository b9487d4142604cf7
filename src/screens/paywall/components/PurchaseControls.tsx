import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  purchaseRequested,
  selectIsRestoring,
  selectPurchaseStatus,
} from '../../../billing/billing-slice';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { Plan } from '../../../services/billing';
import { PurchaseNotice } from './PurchaseNotice';

interface PurchaseControlsProps {
  plan: Plan;
}

export function PurchaseControls({
  plan,
}: PurchaseControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectPurchaseStatus);
  const isRestoring = useSelector(selectIsRestoring);
  const isPurchasing = status === 'purchasing';
  return (
    <View className="gap-2.5">
      {(status === 'pending' || status === 'failed') && (
        <PurchaseNotice status={status} />
      )}
      <Button
        label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.continue')}
        isLoading={isPurchasing}
        isDisabled={isRestoring || status === 'pending'}
        onPress={() => dispatch(purchaseRequested(plan.id))}
      />
      <Text variant="footnote" color="muted" className="text-center">
        {t(`paywall.plans.${plan.id}.renewal`, { price: plan.displayPrice })}
      </Text>
    </View>
  );
}
