import React from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SettingRow, type SettingRowProps } from './SettingRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps extends Omit<SettingRowProps, 'children'> {
  isOn: boolean;
  onToggle(): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onToggle,
  ...rowProps
}: SwitchRowProps): React.JSX.Element {
  // A spacer moves the thumb, so that it also mirrors in a right-to-left layout.
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }),
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={onToggle}
      className="active:bg-control"
    >
      <SettingRow {...rowProps}>
        <View
          className={`w-[50px] flex-row rounded-full p-[2px] ${
            isOn ? 'bg-primary' : 'bg-muted/70'
          }`}
        >
          <Animated.View style={spacerStyle} />
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </View>
      </SettingRow>
    </Pressable>
  );
}
