import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  restoreRequested,
  selectIsRestoring,
} from '../../../billing/billing-slice';
import { useLegalLinks } from '../../../billing/use-legal-links';
import { Divider } from '../../../components/Divider';
import { ButtonRow } from '../components/ButtonRow';
import { SettingsGroup } from '../components/SettingsGroup';

const LEGAL_PAGE_ICONS = { terms: ScrollText, privacy: ShieldCheck };

export function AboutSection(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRestoring = useSelector(selectIsRestoring);
  const legalLinks = useLegalLinks();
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
      {legalLinks.map(({ id, open }) => (
        <Fragment key={id}>
          <ButtonRow
            role="link"
            icon={LEGAL_PAGE_ICONS[id]}
            gradient="neutral"
            label={t(`paywall.${id}`)}
            hasChevron
            onPress={open}
          />
          <Divider />
        </Fragment>
      ))}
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
