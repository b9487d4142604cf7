import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast(icon: LucideIcon, message = ''): React.ReactNode {
  return (
    <View
      role="alert"
      accessible
      className="mx-5 min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-foreground px-4 py-3"
    >
      <Icon icon={icon} size={18} color="background" />
      <Text variant="label" color="background" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(CircleCheck, text1),
  info: ({ text1 }) => renderToast(Info, text1),
  error: ({ text1 }) => renderToast(CircleAlert, text1),
};

export function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
