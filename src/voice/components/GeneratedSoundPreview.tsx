import Check from 'lucide-react-native/icons/check';
import Video from 'lucide-react-native/icons/video';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useExitGuard } from '../../navigation/use-exit-guard';
import { ReportSheet } from '../../reports/components/ReportSheet';
import { useReportAction } from '../../reports/use-report-action';
import type { UserSoundDraft } from '../../user-sounds/user-sound';
import { generationDismissed } from '../generation-slice';
import type { Script } from '../script';
import { useSaveGeneratedSound } from '../use-save-generated-sound';
import { PreviewPlayer } from './PreviewPlayer';
import { VoicePortraits } from './VoicePortraits';

interface GeneratedSoundPreviewProps {
  draft: UserSoundDraft;
  script: Script;
}

export function GeneratedSoundPreview({
  draft,
  script,
}: GeneratedSoundPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { blockedAction, clearBlockedAction, exit } = useExitGuard(true);
  const { pendingDestination, saveAndOpen } = useSaveGeneratedSound(
    draft,
    script.kind,
    exit,
  );
  const [isReportOpen, setIsReportOpen] = useState(false);
  const reportTarget = {
    type: 'sound',
    id: draft.id,
    transcript: draft.transcript,
  } as const;
  const { icon: reportIcon, label: reportLabel } =
    useReportAction(reportTarget);

  return (
    <>
      <ScreenHeader
        title={t('voice.previewTitle')}
        trailing={
          <IconButton
            icon={reportIcon}
            label={reportLabel}
            onPress={() => setIsReportOpen(true)}
          />
        }
      />
      <ScrollView contentContainerClassName="grow px-5">
        <PreviewPlayer draft={draft}>
          <VoicePortraits script={script} />
        </PreviewPlayer>
      </ScrollView>
      <View className="gap-2 px-5 pt-4">
        <Button
          label={t('voice.dub')}
          icon={Video}
          isLoading={pendingDestination === 'Camera'}
          isDisabled={pendingDestination === 'MySounds'}
          onPress={() => saveAndOpen('Camera')}
        />
        <Button
          label={t('voice.save')}
          icon={Check}
          variant="secondary"
          isLoading={pendingDestination === 'MySounds'}
          isDisabled={pendingDestination === 'Camera'}
          onPress={() => saveAndOpen('MySounds')}
        />
      </View>
      <ActionSheet
        isOpen={blockedAction !== null && pendingDestination === null}
        onClose={clearBlockedAction}
        title={t('voice.keepTitle')}
        message={t('voice.keepMessage')}
        actions={[
          { label: t('voice.keep'), onPress: () => saveAndOpen('MySounds') },
          {
            label: t('voice.discard'),
            variant: 'secondary',
            onPress: () => dispatch(generationDismissed()),
          },
        ]}
      />
      <ReportSheet
        target={reportTarget}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
