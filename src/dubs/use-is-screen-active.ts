import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsInForeground } from '../lifecycle/lifecycle-slice';

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isInForeground = useSelector(selectIsInForeground);
  return useIsFocused() && isInForeground;
}
