import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

/** A header and its top padding, so that a toast leaves the header's buttons free. */
const HEADER_CLEARANCE = 72;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/**
 * The library keeps the last toast mounted. `showToast` announces it once; the `alert`
 * role announces nothing on a phone.
 */
function renderToast(
  icon: LucideIcon,
  { text1: message, isVisible }: ToastConfigParams<unknown>,
): React.ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View
      role="alert"
      accessible
      aria-hidden={!isVisible}
      className="mx-5 min-h-12 flex-row items-center gap-2.5 rounded-3xl border border-background/30 bg-foreground px-4 py-3"
    >
      <Icon icon={icon} size={18} color="background" />
      <Text variant="label" color="background" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => renderToast(CircleCheck, params),
  info: params => renderToast(Info, params),
  error: params => renderToast(CircleAlert, params),
};

export function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
