import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import type { ButtonProps } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { ReportSheet } from '../../../reports/components/ReportSheet';
import type { ReportTarget } from '../../../reports/report';
import { useReportAction } from '../../../reports/use-report-action';
import { showToast } from '../../../toast/show-toast';
import { useUserSoundActions } from '../../../user-sounds/use-user-sound-actions';
import { isAiSound, type UserSound } from '../../../user-sounds/user-sound';
import { RenameForm } from './RenameForm';

export type SoundSheetName = 'menu' | 'rename' | 'delete' | 'report';

interface SoundSheetsProps {
  sound: UserSound;
  openSheet: SoundSheetName | null;
  onOpenSheetChange(name: SoundSheetName | null): void;
}

/** The menu of one sound, and the sheets that it leads to. */
export function SoundSheets({
  sound,
  openSheet,
  onOpenSheetChange,
}: SoundSheetsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { deleteSound } = useUserSoundActions();
  // A typed name outlives its sheet, so an accidental dismissal loses nothing.
  const [typedNamesById, setTypedNamesById] = useState<
    Record<string, string | undefined>
  >({});
  const reportTarget: ReportTarget = {
    type: 'sound',
    id: sound.id,
    transcript: sound.transcript,
  };
  const reportAction = useReportAction(reportTarget);
  const closeSheet = (): void => onOpenSheetChange(null);

  const createMenuItem = (
    sheetName: SoundSheetName,
    label: string,
    icon: ButtonProps['icon'],
  ): ButtonProps => ({
    label,
    icon,
    variant: 'secondary',
    onPress: () => onOpenSheetChange(sheetName),
  });

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={sound.name}
        actions={[
          createMenuItem('rename', t('mySounds.rename'), Pencil),
          ...(isAiSound(sound)
            ? [createMenuItem('report', reportAction.label, reportAction.icon)]
            : []),
          createMenuItem('delete', t('common.delete'), Trash),
        ]}
      />
      <Sheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('mySounds.renameTitle')}
      >
        <RenameForm
          sound={sound}
          name={typedNamesById[sound.id] ?? sound.name}
          onNameChange={name =>
            setTypedNamesById({ ...typedNamesById, [sound.id]: name })
          }
          onSaved={closeSheet}
        />
      </Sheet>
      <ActionSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('mySounds.deleteTitle', { title: sound.name })}
        message={t('mySounds.deleteMessage')}
        actions={[
          {
            label: t('mySounds.deleteSound'),
            variant: 'destructive',
            onPress: () =>
              deleteSound(sound).catch(() =>
                showToast('error', t('mySounds.deleteFailed')),
              ),
          },
        ]}
      />
      <ReportSheet
        target={reportTarget}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
    </>
  );
}
