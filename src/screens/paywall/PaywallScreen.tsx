import X from 'lucide-react-native/icons/x';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  plansRequested,
  restoreRequested,
  selectIsPro,
  selectIsRestoring,
  selectPurchaseStatus,
} from '../../billing/billing-slice';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { PaywallBackdrop } from './components/PaywallBackdrop';
import { useIsCompact } from './hooks/use-paywall-layout';
import { OfferSection } from './sections/OfferSection';
import { SuccessSection } from './sections/SuccessSection';

export function PaywallScreen({
  navigation,
}: StackScreenProps<'Paywall'>): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const isPro = useSelector(selectIsPro);
  const isRestoring = useSelector(selectIsRestoring);
  const purchaseStatus = useSelector(selectPurchaseStatus);

  useEffect(() => {
    dispatch(plansRequested());
  }, [dispatch]);

  return (
    <Screen isAlwaysDark backdrop={<PaywallBackdrop />}>
      <View className="flex-row items-center justify-between pe-1 ps-5">
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="overlay"
          onPress={navigation.goBack}
        />
        {isCompact && !isPro && (
          <Badge label={t('paywall.badge')} variant="pro" />
        )}
        {!isPro && (
          <Button
            label={t('paywall.restore')}
            variant="plain"
            size="small"
            className="shrink"
            isLoading={isRestoring}
            isDisabled={purchaseStatus === 'purchasing'}
            onPress={() => dispatch(restoreRequested())}
          />
        )}
      </View>
      {isPro ? (
        <SuccessSection onContinue={navigation.goBack} />
      ) : (
        <OfferSection />
      )}
    </Screen>
  );
}
