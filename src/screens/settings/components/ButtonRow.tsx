import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { SettingRow, type SettingRowProps } from './SettingRow';

interface ButtonRowProps extends Omit<SettingRowProps, 'children'> {
  onPress(): void;
  role?: 'button' | 'link';
  /** Marks a row that opens a screen or a picker. */
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function ButtonRow({
  onPress,
  role = 'button',
  hasChevron = false,
  isLoading = false,
  ...rowProps
}: ButtonRowProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className="active:bg-control"
    >
      <SettingRow {...rowProps}>
        {isLoading && <Spinner color="muted" />}
        {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
      </SettingRow>
    </Pressable>
  );
}
