import Languages from 'lucide-react-native/icons/languages';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import {
  selectLanguage,
  settingsChanged,
} from '../../../settings/settings-slice';
import { ButtonRow } from '../components/ButtonRow';
import { LanguageSheet } from '../components/LanguageSheet';
import { SettingsGroup } from '../components/SettingsGroup';

export function GeneralSection(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector(selectLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SettingsGroup title={t('settings.general')}>
      <ButtonRow
        icon={Languages}
        gradient="chill"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[selectedLanguage]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet
        isOpen={isSheetOpen}
        selectedLanguage={selectedLanguage}
        onSelect={language => dispatch(settingsChanged({ language }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </SettingsGroup>
  );
}
