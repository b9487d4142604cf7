import { CommonActions } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/use-announcement';
import { useExitGuard } from '../../navigation/use-exit-guard';
import { getDefaultName } from '../../user-sounds/import-source';
import { normalizeName } from '../../user-sounds/user-sound';
import { ImportEditor } from './components/ImportEditor';
import { ImportProgress } from './components/ImportProgress';
import { ERROR_ICONS, SourceChooser } from './components/SourceChooser';
import { useImportSource } from './hooks/use-import-source';
import { useOriginButtons } from './hooks/use-origin-buttons';

export function ImportSoundScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { source, progress, errorCode, chooseSource, cancelLoading } =
    useImportSource();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isChangeSheetOpen, setIsChangeSheetOpen] = useState(false);
  const originButtons = useOriginButtons(chooseSource);
  const { blockedAction, clearBlockedAction, exit } = useExitGuard(
    source !== null,
  );
  const isLoading = progress !== null;
  const errorTitle = errorCode && t(`importSound.errors.${errorCode}.title`);
  // With a source, the Banner announces the error.
  useAnnouncement(source ? null : errorTitle);

  return (
    <Screen>
      <KeyboardAvoider>
        <ScreenHeader title={t('importSound.title')} />
        {isLoading && (
          <ImportProgress fraction={progress} onCancel={cancelLoading} />
        )}
        {!isLoading && !source && (
          <SourceChooser errorCode={errorCode} buttons={originButtons} />
        )}
        {source && (
          // The editor stays mounted, so that a refused replacement loses no edit.
          <View className={isLoading ? 'hidden' : 'flex-1'}>
            <ImportEditor
              key={source.path}
              source={source}
              name={
                typedName ??
                (normalizeName(getDefaultName(source)) ||
                  t('importSound.defaultName'))
              }
              notice={
                errorTitle && (
                  <Banner
                    icon={ERROR_ICONS[errorCode]}
                    iconColor="destructive"
                    message={errorTitle}
                    className="mt-2"
                  />
                )
              }
              onNameChange={setTypedName}
              onChangeSource={() => setIsChangeSheetOpen(true)}
              onSaved={() => exit(CommonActions.goBack())}
            />
          </View>
        )}
      </KeyboardAvoider>
      <ActionSheet
        isOpen={isChangeSheetOpen}
        onClose={() => setIsChangeSheetOpen(false)}
        title={t('importSound.changeTitle')}
        actions={originButtons}
      />
      <ActionSheet
        isOpen={blockedAction !== null}
        onClose={clearBlockedAction}
        title={t('importSound.leaveTitle')}
        message={t('importSound.leaveMessage')}
        actions={[
          {
            label: t('importSound.leave'),
            variant: 'destructive',
            onPress: () => exit(blockedAction ?? CommonActions.goBack()),
          },
        ]}
      />
    </Screen>
  );
}
