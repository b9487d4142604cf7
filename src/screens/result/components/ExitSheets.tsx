import { CommonActions, type NavigationAction } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';

export interface ExitSheetsProps {
  isConfirmed: boolean;
  /** Asks Keep or Discard before this navigation. */
  blockedAction: NavigationAction | null;
  /** Asks to confirm the Discard button. */
  isDiscardRequested: boolean;
  onClose(): void;
  onKeep(action: NavigationAction): void;
  onDiscard(action: NavigationAction): void;
}

export function ExitSheets({
  isConfirmed,
  blockedAction,
  isDiscardRequested,
  onClose,
  onKeep,
  onDiscard,
}: ExitSheetsProps): React.JSX.Element {
  const { t } = useTranslation();
  const keyPrefix = isConfirmed ? 'result.savedDub' : 'result.newDub';
  const exitAction = blockedAction ?? CommonActions.goBack();
  const discardButton = {
    label: t(`${keyPrefix}.discard`),
    onPress: () => onDiscard(exitAction),
  };
  return (
    <>
      <ActionSheet
        isOpen={blockedAction !== null}
        onClose={onClose}
        title={t(`${keyPrefix}.keepTitle`)}
        message={t(`${keyPrefix}.keepMessage`)}
        actions={[
          { label: t(`${keyPrefix}.keep`), onPress: () => onKeep(exitAction) },
          { ...discardButton, variant: 'secondary' },
        ]}
      />
      <ActionSheet
        isOpen={isDiscardRequested}
        onClose={onClose}
        title={t(`${keyPrefix}.discardTitle`)}
        message={t(`${keyPrefix}.discardMessage`)}
        actions={[{ ...discardButton, variant: 'destructive' }]}
      />
    </>
  );
}
