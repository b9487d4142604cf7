import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../toast/show-toast';
import { NameField } from '../../../user-sounds/components/NameField';
import { useUserSoundActions } from '../../../user-sounds/use-user-sound-actions';
import { normalizeName, type UserSound } from '../../../user-sounds/user-sound';

interface RenameFormProps {
  sound: UserSound;
  name: string;
  onNameChange(name: string): void;
  onSaved(): void;
}

export function RenameForm({
  sound,
  name,
  onNameChange,
  onSaved,
}: RenameFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { renameSound } = useUserSoundActions();
  const [isSaving, setIsSaving] = useState(false);
  const isValid = normalizeName(name) !== '';

  async function saveName(): Promise<void> {
    if (!isValid) {
      return;
    }
    setIsSaving(true);
    try {
      await renameSound(sound, name);
      Keyboard.dismiss();
      onSaved();
    } catch {
      showToast('error', t('common.saveFailed'));
    }
    setIsSaving(false);
  }

  return (
    <>
      <NameField
        name={name}
        onChange={onNameChange}
        onSubmit={saveName}
        isInSheet
      />
      <Button
        label={t('mySounds.save')}
        isDisabled={!isValid}
        isLoading={isSaving}
        onPress={saveName}
        className="mt-4"
      />
    </>
  );
}
