import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../../components/ActionSheet';
import { deletionRequested } from '../../../lifecycle/lifecycle-slice';
import { ButtonRow } from '../components/ButtonRow';
import { DeletionSummary } from '../components/DeletionSummary';
import { SettingsGroup } from '../components/SettingsGroup';

export function DataSection(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <SettingsGroup title={t('settings.yourData')}>
      <ButtonRow
        icon={Trash}
        gradient="danger"
        label={t('settings.deletion.row')}
        labelColor="destructive"
        onPress={() => setIsSummaryOpen(true)}
      />
      <ActionSheet
        isOpen={isSummaryOpen}
        onClose={() => setIsSummaryOpen(false)}
        title={t('settings.deletion.title')}
        actions={[
          {
            label: t('settings.deletion.continue'),
            variant: 'inverse',
            onPress: () => setIsWarningOpen(true),
          },
        ]}
      >
        <DeletionSummary />
      </ActionSheet>
      <ActionSheet
        isOpen={isWarningOpen}
        onClose={() => setIsWarningOpen(false)}
        title={t('settings.deletion.finalTitle')}
        message={t('settings.deletion.finalMessage')}
        actions={[
          {
            label: t('settings.deletion.confirm'),
            icon: Trash,
            variant: 'destructive',
            onPress: () => dispatch(deletionRequested()),
          },
        ]}
      />
    </SettingsGroup>
  );
}
