import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';

interface OptionPickerProps<OptionId> {
  label: string;
  sheetTitle: string;
  className: string;
  Options: React.ComponentType<{
    selectedId: OptionId;
    onSelect(optionId: OptionId): void;
  }>;
  selectedId: OptionId;
  onSelect(optionId: OptionId): void;
  /** The button's content, which shows the selected option. */
  children: React.ReactNode;
}

/** A button that opens `Options` in a sheet. */
export function OptionPicker<OptionId>({
  label,
  sheetTitle,
  className,
  Options,
  selectedId,
  onSelect,
  children,
}: OptionPickerProps<OptionId>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(optionId: OptionId): void {
    setIsOpen(false);
    onSelect(optionId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={openSheet}
        className={`flex-row items-center gap-2 px-3.5 active:opacity-70 ${className}`}
      >
        {children}
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={sheetTitle}
      >
        <Options selectedId={selectedId} onSelect={selectOption} />
      </Sheet>
    </>
  );
}
