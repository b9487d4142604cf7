import React from 'react';
import { KeyboardAvoidingView } from 'react-native';

interface KeyboardAvoiderProps {
  children: React.ReactNode;
}

/**
 * Keeps a form above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized. Use it as the direct child of `Screen`.
 */
export function KeyboardAvoider({
  children,
}: KeyboardAvoiderProps): React.JSX.Element {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      {children}
    </KeyboardAvoidingView>
  );
}
