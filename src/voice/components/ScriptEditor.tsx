import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useExitGuard } from '../../navigation/use-exit-guard';
import type { Script } from '../script';
import { GenerateFooter } from './GenerateFooter';

interface ScriptEditorProps {
  title: string;
  script: Script;
  isGenerating: boolean;
  children: React.ReactNode;
}

export function ScriptEditor({
  title,
  script,
  isGenerating,
  children,
}: ScriptEditorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { blockedAction, clearBlockedAction, exit } =
    useExitGuard(isGenerating);
  return (
    <KeyboardAvoider>
      <ScreenHeader title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerClassName="px-5 pb-4 pt-1"
      >
        <View className={isGenerating ? 'pointer-events-none opacity-50' : ''}>
          {children}
        </View>
      </ScrollView>
      <GenerateFooter script={script} isGenerating={isGenerating} />
      <ActionSheet
        isOpen={isGenerating && blockedAction !== null}
        onClose={clearBlockedAction}
        title={t('voice.stopTitle')}
        message={t('voice.stopMessage')}
        actions={[
          {
            label: t('voice.stop'),
            variant: 'secondary',
            onPress: () => blockedAction && exit(blockedAction),
          },
        ]}
      />
    </KeyboardAvoider>
  );
}
