import React from 'react';
import { View } from 'react-native';

export function Divider(): React.JSX.Element {
  return <View className="h-px bg-control" />;
}
