import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { getTurnLength, type Turn } from '../../../voice/script';

interface RemoveTurnButtonProps {
  turn: Turn;
  /** The turn's position, counted from 1. */
  number: number;
  onRemove(): void;
}

/** Removes a blank turn at once, and one with text after a confirmation. */
export function RemoveTurnButton({
  turn,
  number,
  onRemove,
}: RemoveTurnButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('voice.removeTurn', { number });

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={label}
        variant="plain"
        iconColor="muted"
        onPress={getTurnLength(turn) === 0 ? onRemove : requestConfirmation}
      />
      <ActionSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={label}
        message={turn.text.trim()}
        actions={[
          {
            label: t('common.delete'),
            variant: 'destructive',
            onPress: onRemove,
          },
        ]}
      />
    </>
  );
}
