import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { Waveform } from '../../components/Waveform';
import { useExitGuard } from '../../navigation/use-exit-guard';
import type { Script } from '../script';
import { VoicePortraits } from './VoicePortraits';

const PLACEHOLDER_PEAKS = [
  0.1, 0.2, 0.4, 0.3, 0.6, 0.9, 0.6, 0.4, 0.7, 1, 0.8, 0.5, 0.3, 0.5, 0.8, 0.6,
  0.3, 0.4, 0.2, 0.1,
];

interface GenerationProgressProps {
  title: string;
  script: Script;
}

/** Replaces the editor, so that `script` cannot change while it is generated. */
export function GenerationProgress({
  title,
  script,
}: GenerationProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const { blockedAction, clearBlockedAction, exit } = useExitGuard(true);
  useAnnouncement(t('voice.generating'));
  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-5 px-5 pb-24">
        <VoicePortraits script={script} />
        <View className="w-40">
          <Skeleton>
            <Waveform
              peaks={PLACEHOLDER_PEAKS}
              height={56}
              color="primary-text"
            />
          </Skeleton>
        </View>
        <Text variant="subtitle" className="text-center">
          {t('voice.generating')}
        </Text>
        <Text color="muted" numberOfLines={3} className="text-center">
          {script.turns[0].text.trim()}
        </Text>
      </ScrollView>
      <ActionSheet
        isOpen={blockedAction !== null}
        onClose={clearBlockedAction}
        title={t('voice.stopTitle')}
        message={t('voice.stopMessage')}
        actions={[
          {
            label: t('voice.stop'),
            variant: 'secondary',
            onPress: () => blockedAction && exit(blockedAction),
          },
        ]}
      />
    </>
  );
}
