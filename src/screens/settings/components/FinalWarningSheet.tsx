import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

interface FinalWarningSheetProps {
  isOpen: boolean;
  onClose(): void;
  onConfirm(): void;
}

/** The safe button opens where Continue was, so that a double tap deletes nothing. */
export function FinalWarningSheet({
  isOpen,
  onClose,
  onConfirm,
}: FinalWarningSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.deletion.finalTitle')}
    >
      <Text color="muted">{t('settings.deletion.finalMessage')}</Text>
      <View className="mt-5 gap-2">
        <Button
          label={t('settings.deletion.keep')}
          variant="secondary"
          onPress={onClose}
        />
        <Button
          label={t('settings.deletion.confirm')}
          icon={Trash}
          variant="destructive"
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </View>
    </Sheet>
  );
}
