import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { purchaseRequested, selectIsPro } from '../../billing/billing-slice';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';

export function PaywallScreen({
  navigation,
}: StackScreenProps<'Paywall'>): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  return (
    <Screen isAlwaysDark>
      <IconButton
        icon={X}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="hero">
        {t('paywall.title')}
      </Text>
      {isPro ? (
        <Button
          label={t('paywall.success.action')}
          onPress={navigation.goBack}
        />
      ) : (
        <Button
          label={t('paywall.continue')}
          onPress={() => dispatch(purchaseRequested('yearly'))}
        />
      )}
    </Screen>
  );
}
