import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/use-announcement';
import { MAX_NAME_LENGTH, normalizeName } from '../user-sound';

interface NameFieldProps {
  name: string;
  onChange(name: string): void;
  onSubmit?(): void;
  isInSheet?: boolean;
}

export function NameField({
  name,
  onChange,
  onSubmit,
  isInSheet = false,
}: NameFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const error = normalizeName(name) === '' ? t('mySounds.nameRequired') : null;
  useAnnouncement(error);
  return (
    <>
      <View
        className={`rounded-2xl px-4 py-1 ${
          isInSheet ? 'bg-control' : 'bg-card'
        }`}
      >
        <TextField
          label={t('mySounds.name')}
          value={name}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
          autoFocus={isInSheet}
          isInSheet={isInSheet}
        />
      </View>
      {error !== null && (
        <Text
          role="alert"
          variant="detail"
          color="destructive"
          className="mt-2"
        >
          {error}
        </Text>
      )}
    </>
  );
}
