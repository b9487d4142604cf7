import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_DURATION_MS = { success: 2500, info: 3500, error: 5000 };

export function showToast(
  type: keyof typeof VISIBLE_DURATION_MS,
  message: string,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBLE_DURATION_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}
