import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  /** Each action closes the sheet, and then runs its `onPress`. */
  actions: ButtonProps[];
  /** Shown between the message and the actions. */
  children?: React.ReactNode;
}

/** A question or a menu: a title, an optional message, one button per action and Cancel. */
export function ActionSheet({
  isOpen,
  onClose,
  title,
  message,
  actions,
  children,
}: ActionSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {message !== undefined && (
        <Text color="muted" className="mb-3">
          {message}
        </Text>
      )}
      {children}
      <View className="mt-2 gap-2">
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
        <Button
          label={t('common.cancel')}
          variant="plain"
          size="small"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
