import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../../components/ActionSheet';
import { deletionRequested } from '../../../lifecycle/lifecycle-slice';
import { ButtonRow } from '../components/ButtonRow';
import { DeletionSummary } from '../components/DeletionSummary';
import { FinalWarningSheet } from '../components/FinalWarningSheet';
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
      <FinalWarningSheet
        isOpen={isWarningOpen}
        onClose={() => setIsWarningOpen(false)}
        onConfirm={() => dispatch(deletionRequested())}
      />
    </SettingsGroup>
  );
}
