import React from 'react';
import { Pressable, View } from 'react-native';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

/**
 * A single choice among numbers, six to a row. The basis is under a sixth,
 * because Yoga wraps a row whose widths exceed it by a rounding error.
 */
export function NumberGrid({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: NumberGridProps): React.JSX.Element {
  return (
    <>
      <SectionLabel label={label} />
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-card bg-background p-1"
      >
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              className={`min-h-11 grow basis-[16%] items-center justify-center rounded-2xl active:opacity-70 ${
                isSelected ? 'bg-primary' : 'bg-transparent'
              }`}
            >
              <Text
                variant="strong"
                color={isSelected ? 'white' : 'foreground'}
                maxFontSizeMultiplier={1.6}
              >
                {formatValue(value)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
