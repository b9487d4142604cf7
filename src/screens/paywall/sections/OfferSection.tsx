import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import {
  selectPlans,
  selectPlansStatus,
  selectPurchaseStatus,
} from '../../../billing/billing-slice';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import type { PlanId } from '../../../services/billing';
import { BenefitList } from '../components/BenefitList';
import { LegalLinks } from '../components/LegalLinks';
import { PlanPicker } from '../components/PlanPicker';
import { PlansSkeleton } from '../components/PlansSkeleton';
import { PurchaseControls } from '../components/PurchaseControls';
import { StoreUnavailable } from '../components/StoreUnavailable';
import { useIsCompact } from '../hooks/use-paywall-layout';

const MIN_HERO_TITLE_WIDTH = 375;

export function OfferSection(): React.JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const purchaseStatus = useSelector(selectPurchaseStatus);
  const plans = useSelector(selectPlans);
  const plansStatus = useSelector(selectPlansStatus);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(plan => plan.id === planId) ?? plans[0];

  /** A notice pushes the purchase button down, on a short screen out of view. */
  function scrollToNotice(): void {
    if (purchaseStatus === 'pending' || purchaseStatus === 'failed') {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToNotice}
      contentContainerClassName="grow px-5"
    >
      <View
        className={
          isCompact ? 'grow justify-evenly gap-2 pb-3 pt-1' : 'gap-6 pb-6 pt-4'
        }
      >
        <View className="items-start gap-2.5">
          {!isCompact && <Badge label={t('paywall.badge')} variant="pro" />}
          <Text
            role="heading"
            variant={width < MIN_HERO_TITLE_WIDTH ? 'title' : 'hero'}
            maxFontSizeMultiplier={1.3}
          >
            {t('paywall.title')}
          </Text>
        </View>
        <BenefitList />
      </View>
      <View className={isCompact ? 'gap-3' : 'grow justify-between gap-4'}>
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
