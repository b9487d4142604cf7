import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPurchaseStatus } from '../../../billing/billing-slice';
import { getYearlySavingPercent } from '../../../billing/yearly-saving';
import { PLAN_IDS, type Plan, type PlanId } from '../../../services/billing';
import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({
  plans,
  selectedPlanId,
  onSelect,
}: PlanPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const isPurchasing = useSelector(selectPurchaseStatus) === 'purchasing';
  const sortedPlans = PLAN_IDS.flatMap(id =>
    plans.filter(plan => plan.id === id),
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plansLabel')}
      className="gap-2.5"
    >
      {sortedPlans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={
            plan.id === 'yearly' ? getYearlySavingPercent(plans) : null
          }
          isSelected={plan.id === selectedPlanId}
          isDisabled={isPurchasing}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
