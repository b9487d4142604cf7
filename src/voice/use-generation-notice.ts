import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { Quota } from '../api/types';
import { getFormatLocale } from '../i18n/format-locale';
import { selectIsOnline } from '../lifecycle/lifecycle-slice';
import { selectGeneration, type GenerationState } from './generation-slice';
import { getScriptLength, MAX_SCRIPT_LENGTH, type Script } from './script';

const FAILURE_MESSAGE_KEYS = {
  failed: 'voice.failed',
  rate_limited: 'voice.rateLimited',
  not_stored: 'voice.notStored',
} as const;

export interface GenerationNotice {
  icon: LucideIcon;
  message: string;
  /** False when generating is blocked. */
  canRetry: boolean;
}

function isFailure(
  status: GenerationState['status'],
): status is keyof typeof FAILURE_MESSAGE_KEYS {
  return status in FAILURE_MESSAGE_KEYS;
}

/** Returns why `script` cannot be generated, or why the last attempt failed. */
export function useGenerationNotice(
  script: Script,
  quota: Quota | null,
): GenerationNotice | null {
  const { t, i18n } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { status } = useSelector(selectGeneration);
  const cost = script.turns.length;
  const excessLength = getScriptLength(script) - MAX_SCRIPT_LENGTH;

  if (!isOnline) {
    return { icon: WifiOff, message: t('voice.offline'), canRetry: false };
  }
  if (status === 'speech_too_long') {
    return {
      icon: CircleAlert,
      message: t('voice.speechTooLong'),
      canRetry: false,
    };
  }
  // A retry of a request that was charged is free, so it precedes the quota check.
  if (isFailure(status)) {
    return {
      icon: CircleAlert,
      message: t(FAILURE_MESSAGE_KEYS[status]),
      canRetry: true,
    };
  }
  if (quota && quota.remainingCount < cost) {
    const remaining = quota.remainingCount;
    const date = new Date(quota.resetsAt).toLocaleDateString(
      getFormatLocale(i18n.language),
      {
        month: 'long',
        day: 'numeric',
      },
    );
    const message =
      remaining === 0
        ? t('voice.quotaUsed', { date })
        : t('voice.quotaTooLow', { cost, remaining, date });
    return { icon: CalendarClock, message, canRetry: false };
  }
  if (script.kind === 'ai_dialogue' && excessLength > 0) {
    return {
      icon: CircleAlert,
      message: t('voice.tooLong', { count: excessLength }),
      canRetry: false,
    };
  }
  return null;
}
