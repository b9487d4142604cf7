import React from 'react';
import { View } from 'react-native';
import { SOUND_MOODS } from '../../../catalog/manifest-schema';

export function HomeSkeleton(): React.JSX.Element {
  return (
    <>
      <View className="h-80 rounded-[28px] bg-control" />
      <View className="mb-4 mt-7 h-5 w-32 rounded-full bg-control" />
      <View className="flex-row flex-wrap gap-2">
        {SOUND_MOODS.map(mood => (
          <View
            key={mood}
            className="h-11 grow basis-[30%] rounded-full bg-control"
          />
        ))}
      </View>
    </>
  );
}
