import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getNextTimerSeconds } from '../../../recording/recording-options';
import {
  selectSettings,
  settingsChanged,
} from '../../../settings/settings-slice';
import { useCameraFlip } from '../hooks/use-camera-flip';

const MIN_COLUMN_WINDOW_HEIGHT = 660;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  caption: string;
  onPress(): void;
}

/** The caption sits on the button's own scrim, so it is legible over a white wall. */
function ToolButton({
  icon,
  label,
  caption,
  onPress,
}: ToolButtonProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-14 min-w-14 items-center justify-center gap-0.5 rounded-card bg-scrim/60 px-2 active:opacity-70"
    >
      <Icon icon={icon} />
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Pressable>
  );
}

/** A column at the screen's edge, or one button at each edge where the screen is short. */
export function ToolRail(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timerSeconds } = useSelector(selectSettings);
  const { flipLabel, flipCamera } = useCameraFlip();
  const isColumn = useWindowDimensions().height >= MIN_COLUMN_WINDOW_HEIGHT;
  const timerValue =
    timerSeconds > 0
      ? t('camera.timerSeconds', { seconds: timerSeconds })
      : t('camera.timerOff');
  return (
    <View
      className={`flex-1 items-end gap-2 px-4 pb-2 ${
        isColumn ? 'flex-col justify-center' : 'flex-row justify-between'
      }`}
    >
      <ToolButton
        icon={SwitchCamera}
        label={flipLabel}
        caption={t('camera.flip')}
        onPress={flipCamera}
      />
      <ToolButton
        icon={timerSeconds > 0 ? Timer : TimerOff}
        label={t('camera.timerLabel', { value: timerValue })}
        caption={timerValue}
        onPress={() =>
          dispatch(
            settingsChanged({
              timerSeconds: getNextTimerSeconds(timerSeconds),
            }),
          )
        }
      />
    </View>
  );
}
