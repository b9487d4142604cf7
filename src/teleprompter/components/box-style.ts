import { StyleSheet, type ViewStyle } from 'react-native';
import type { Box } from '../layout/layout-line';

export const { centeringStyle } = StyleSheet.create({
  centeringStyle: { alignItems: 'center', justifyContent: 'center' },
});

/** Positions `box` in a parent that has `centeringStyle`. */
export function getBoxStyle({
  centerX,
  width,
}: Box): Pick<ViewStyle, 'position' | 'width' | 'transform'> {
  return { position: 'absolute', width, transform: [{ translateX: centerX }] };
}
