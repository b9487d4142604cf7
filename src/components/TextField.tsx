import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import React from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useIsRightToLeft } from '../direction/direction';
import { usePalette, useThemeScheme } from '../theme/theme';

const BASE_STYLE: TextStyle = {
  minHeight: 44,
  minWidth: 0,
  padding: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
  fontFamily: 'Figtree',
  fontSize: 16,
};

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Makes the enclosing `Sheet` follow the keyboard. */
  isInSheet?: boolean;
  ref?: React.Ref<TextInput>;
}

/** A themed input without a frame; its parent draws the card around it. */
export function TextField({
  label,
  isInSheet = false,
  style,
  ...props
}: TextFieldProps): React.JSX.Element {
  const palette = usePalette();
  // Unlike Text, an input does not swap `left` and `right` with the layout.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  const Input = (
    isInSheet ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Input
      aria-label={label}
      keyboardAppearance={useThemeScheme()}
      placeholderTextColor={palette.muted}
      cursorColor={palette['primary-text']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[BASE_STYLE, { color: palette.foreground, textAlign }, style]}
      {...props}
    />
  );
}
