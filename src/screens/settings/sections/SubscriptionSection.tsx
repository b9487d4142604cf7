import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  manageRequested,
  selectEntitlement,
} from '../../../billing/billing-slice';
import { describeEntitlement } from '../../../billing/describe-entitlement';
import { Button } from '../../../components/Button';
import { GradientSurface } from '../../../components/GradientSurface';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';

/** With less room for the text, the button moves under it. */
const MIN_TEXT_WIDTH = 128;

export function SubscriptionSection(): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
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
      className="flex-row flex-wrap items-center gap-3 rounded-card p-4"
    >
      <View
        className="shrink grow gap-0.5"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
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
      <Button {...action} variant="white" size="small" className="max-w-full" />
    </GradientSurface>
  );
}
