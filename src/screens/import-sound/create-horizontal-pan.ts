import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_OFFSET = 4;
const VERTICAL_FAILURE_OFFSET = 8;

/** Returns a pan that fails on a vertical drag, so that scrolling never moves the window. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET]);
}
