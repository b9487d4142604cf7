import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface LicenseRowProps {
  name: string;
  licenseId: string;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

export function LicenseRow({
  name,
  licenseId,
  isFirst,
  isLast,
  onPress,
}: LicenseRowProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-3 bg-card px-4 py-2.5 active:bg-control ${
        isFirst ? 'rounded-t-card' : ''
      } ${isLast ? 'rounded-b-card' : ''}`}
    >
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="detail" color="muted">
          {licenseId}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
