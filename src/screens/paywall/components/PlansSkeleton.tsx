import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { PLAN_IDS } from '../../../services/billing';
import { usePlanHeightClass } from '../hooks/use-paywall-layout';

export function PlansSkeleton(): React.JSX.Element {
  const { t } = useTranslation();
  const heightClass = usePlanHeightClass();
  return (
    <>
      <Skeleton>
        <View className="gap-2.5">
          {PLAN_IDS.map(planId => (
            <Card
              key={planId}
              className={`flex-row items-center gap-3 px-[18px] ${heightClass}`}
            >
              <View className="h-6 w-6 rounded-full bg-control" />
              <View className="gap-2">
                <View className="h-3.5 w-16 rounded-full bg-control" />
                <View className="h-3 w-28 rounded-full bg-control" />
              </View>
            </Card>
          ))}
        </View>
      </Skeleton>
      <View className="gap-2.5">
        <View className="h-[54px] rounded-full bg-card" />
        <Text variant="footnote" color="muted" className="text-center">
          {t('paywall.loading')}
        </Text>
      </View>
    </>
  );
}
