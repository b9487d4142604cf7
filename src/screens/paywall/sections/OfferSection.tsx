import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPlans, selectPlansStatus } from '../../../billing/billing-slice';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import type { PlanId } from '../../../services/billing';
import { BenefitList } from '../components/BenefitList';
import { LegalLinks } from '../components/LegalLinks';
import { PlanPicker } from '../components/PlanPicker';
import { PlansSkeleton } from '../components/PlansSkeleton';
import { PurchaseControls } from '../components/PurchaseControls';
import { StoreUnavailable } from '../components/StoreUnavailable';
import { useIsCompact } from '../hooks/use-is-compact';

export function OfferSection(): React.JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const plans = useSelector(selectPlans);
  const plansStatus = useSelector(selectPlansStatus);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(plan => plan.id === planId) ?? plans[0];

  return (
    <ScrollView contentContainerClassName="grow px-5">
      <View className={isCompact ? 'gap-3 py-3' : 'gap-6 pb-7 pt-4'}>
        <View className="items-start gap-2.5">
          <Badge label={t('paywall.badge')} variant="pro" />
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'hero'}
            maxFontSizeMultiplier={1.3}
          >
            {t('paywall.title')}
          </Text>
        </View>
        <BenefitList />
      </View>
      <View className="grow justify-between gap-4">
        {plansStatus === 'loading' && <PlansSkeleton />}
        {plansStatus === 'unavailable' && <StoreUnavailable />}
        {plansStatus === 'ready' && (
          <>
            <PlanPicker
              plans={plans}
              selectedPlanId={selectedPlan.id}
              onSelect={setPlanId}
            />
            <PurchaseControls plan={selectedPlan} />
          </>
        )}
      </View>
      <LegalLinks />
    </ScrollView>
  );
}
