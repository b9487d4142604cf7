import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  restoreRequested,
  selectIsRestoring,
} from '../../../billing/billing-slice';
import { Divider } from '../../../components/Divider';
import { ButtonRow } from '../components/ButtonRow';
import { SettingsGroup } from '../components/SettingsGroup';

export function AboutSection(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRestoring = useSelector(selectIsRestoring);
  return (
    <SettingsGroup title={t('settings.about')}>
      <ButtonRow
        icon={RotateCcw}
        gradient="sweet"
        label={t('settings.restore')}
        isLoading={isRestoring}
        onPress={() => dispatch(restoreRequested())}
      />
      <Divider />
      <ButtonRow
        icon={FileText}
        gradient="neutral"
        label={t('settings.licenses')}
        hasChevron
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsGroup>
  );
}
