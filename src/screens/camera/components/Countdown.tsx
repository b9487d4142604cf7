import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';

const ENTER_ANIMATION = ZoomIn.duration(160);

interface CountdownProps {
  remainingSeconds: number;
}

export function Countdown({
  remainingSeconds,
}: CountdownProps): React.JSX.Element {
  useAnnouncement(String(remainingSeconds));

  return (
    <View
      role="timer"
      accessible
      className="h-40 w-40 items-center justify-center rounded-full bg-scrim/50"
    >
      <Animated.View key={remainingSeconds} entering={ENTER_ANIMATION}>
        <Text variant="hero" allowFontScaling={false} style={styles.digits}>
          {remainingSeconds}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 104, lineHeight: 128 },
});
