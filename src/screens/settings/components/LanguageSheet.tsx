import Check from 'lucide-react-native/icons/check';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '../../../i18n/languages';

interface LanguageSheetProps {
  isOpen: boolean;
  selectedLanguage: Language;
  onSelect(language: Language): void;
  onClose(): void;
}

export function LanguageSheet({
  isOpen,
  selectedLanguage,
  onSelect,
  onClose,
}: LanguageSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = t('settings.language');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title} className="-mx-2">
        {LANGUAGES.map(language => {
          const isSelected = language === selectedLanguage;
          return (
            <Pressable
              key={language}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language}
              onPress={() => {
                onClose();
                onSelect(language);
              }}
              className={`min-h-12 flex-row items-center justify-between gap-3 rounded-2xl px-4 active:opacity-70 ${
                isSelected ? 'bg-control' : 'bg-transparent'
              }`}
            >
              <Text variant={isSelected ? 'strong' : 'body'} className="py-2">
                {LANGUAGE_NAMES[language]}
              </Text>
              {isSelected && <Icon icon={Check} color="primary-text" />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
