import React from 'react';
import { View } from 'react-native';

const TITLE_WIDTHS = [148, 112, 172, 128, 156, 104, 140];

export function LibrarySkeleton(): React.JSX.Element {
  return (
    <>
      {TITLE_WIDTHS.map(width => (
        <View key={width} className="h-[72px] flex-row items-center gap-3.5">
          <View className="h-14 w-14 rounded-[15px] bg-control" />
          <View className="gap-2">
            <View className="h-3.5 rounded-full bg-control" style={{ width }} />
            <View className="h-3 w-20 rounded-full bg-control" />
          </View>
        </View>
      ))}
    </>
  );
}
