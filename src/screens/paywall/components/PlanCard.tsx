import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getFormatLocale } from '../../../i18n/format-locale';
import type { Plan } from '../../../services/billing';
import { usePlanHeightClass } from '../hooks/use-paywall-layout';

interface PlanCardProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const heightClass = usePlanHeightClass();
  const percentFormat = new Intl.NumberFormat(getFormatLocale(i18n.language), {
    style: 'percent',
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card px-4 py-1 active:opacity-70 ${heightClass} ${
        isSelected ? 'border-primary' : 'border-card'
      } ${isDisabled && !isSelected ? 'opacity-40' : ''}`}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primary-text' : 'muted'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text variant="strong">{t(`paywall.plans.${plan.id}.name`)}</Text>
          <Text variant="detail" color={isSelected ? 'foreground' : 'muted'}>
            {t(`paywall.plans.${plan.id}.price`, { price: plan.displayPrice })}
          </Text>
        </View>
        {savingPercent !== null && (
          <Badge
            label={t('paywall.saving', {
              percent: percentFormat.format(savingPercent / 100),
            })}
          />
        )}
      </View>
    </Pressable>
  );
}
