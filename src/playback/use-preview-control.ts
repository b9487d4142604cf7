import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { PreviewStatus } from './use-sound-preview';

interface PreviewControl {
  icon: LucideIcon;
  label: string;
  isLoading: boolean;
}

/** Returns what a play or pause control shows for the sound named `title`. */
export function usePreviewControl(
  title: string,
  status: PreviewStatus,
): PreviewControl {
  const { t } = useTranslation();
  const isActive = status === 'playing' || status === 'loading';
  return {
    icon: isActive ? Pause : Play,
    label: t(isActive ? 'sound.pauseTitle' : 'sound.playTitle', { title }),
    isLoading: status === 'loading',
  };
}
