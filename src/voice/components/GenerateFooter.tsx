import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useProGate } from '../../billing/use-pro-gate';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { generationRequested } from '../generation-slice';
import { isScriptTooLong, type Script } from '../script';
import { useGenerationNotice } from '../use-generation-notice';
import { useQuota } from '../use-quota';

interface GenerateFooterProps {
  script: Script;
}

export function GenerateFooter({
  script,
}: GenerateFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runWithPro = useProGate();
  const quota = useQuota();
  const notice = useGenerationNotice(script, quota);

  function describeCost(): string {
    const cost = script.turns.length;
    if (!quota) {
      return t('voice.cost', { count: cost });
    }
    const { remainingCount: remaining, limit } = quota;
    return script.kind === 'ai_line'
      ? t('voice.quotaLeft', { remaining, limit })
      : t('voice.costWithQuota', { cost, remaining });
  }

  function requestGeneration(): void {
    Keyboard.dismiss();
    runWithPro(() => dispatch(generationRequested(script)));
  }

  return (
    <View className="gap-2 px-5 pt-3">
      {notice ? (
        <Banner icon={notice.icon} message={notice.message} />
      ) : (
        <Text variant="detail" color="muted" className="text-center">
          {describeCost()}
        </Text>
      )}
      <Button
        label={t(notice?.canRetry ? 'voice.tryAgain' : 'voice.generate')}
        icon={notice?.canRetry ? RotateCcw : Sparkles}
        isDisabled={notice?.canRetry === false || isScriptTooLong(script)}
        onPress={requestGeneration}
      />
    </View>
  );
}
