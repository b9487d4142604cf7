import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  manageRequested,
  selectEntitlement,
} from '../../../billing/billing-slice';
import { Button } from '../../../components/Button';
import { GradientSurface } from '../../../components/GradientSurface';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getFormatLocale } from '../../../i18n/format-locale';
import type { Entitlement } from '../../../services/billing';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';

/** An entitlement does not say whether it renews, so the date is worded as the period's end. */
function describeEntitlement(
  { isPro, plan, expiresAt }: Entitlement,
  t: TFunction,
  language: string,
): string {
  if (!isPro) {
    return t('settings.subscription.invitation');
  }
  if (plan === null) {
    return t('settings.subscription.active');
  }
  // The end date is in the past during the store's grace period.
  if (expiresAt === null || Date.parse(expiresAt) < Date.now()) {
    return t(`settings.subscription.plan.${plan}`);
  }
  const date = new Intl.DateTimeFormat(getFormatLocale(language), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }).format(new Date(expiresAt));
  return t(`settings.subscription.planUntil.${plan}`, { date });
}

export function SubscriptionSection(): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const action = entitlement.isPro
    ? {
        label: t('settings.subscription.manage'),
        onPress: () => dispatch(manageRequested()),
      }
    : {
        label: t('settings.subscription.getPro'),
        onPress: () => navigation.navigate('Paywall'),
      };
  return (
    <GradientSurface
      colors={TEXT_SAFE_GRADIENTS.dramatic}
      className="flex-row items-center gap-3 rounded-card p-4"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={Crown} color="white" />
          <Text
            role="heading"
            variant="heading"
            color="white"
            className="shrink"
          >
            {t('settings.subscription.title')}
          </Text>
        </View>
        <Text variant="detail" color="white">
          {describeEntitlement(entitlement, t, i18n.language)}
        </Text>
      </View>
      <Button
        {...action}
        variant="white"
        size="small"
        className="max-w-[45%]"
      />
    </GradientSurface>
  );
}
