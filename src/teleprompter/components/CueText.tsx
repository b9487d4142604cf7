import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

/** Text in the teleprompter's typeface. Its `style` gives the final size. */
export function CueText({ style, ...props }: TextProps): React.JSX.Element {
  return (
    <Text
      className="font-display font-bold"
      style={[styles.text, style]}
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, textAlign: 'center' },
});
