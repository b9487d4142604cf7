import React from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';
import { usePalette } from '../../../theme/theme';

const [START_COLOR, END_COLOR] = TEXT_SAFE_GRADIENTS.dramatic;

/** The brand's gradient, fading into the background. */
export function PaywallBackdrop(): React.JSX.Element {
  const { background } = usePalette();
  return (
    <>
      <View className="h-[58%]">
        <Gradient
          direction="diagonal"
          stops={[
            { offset: 0, color: START_COLOR },
            { offset: 0.7, color: END_COLOR },
          ]}
        />
      </View>
      <Gradient
        stops={[
          { offset: 0, color: background, opacity: 0.05 },
          { offset: 0.23, color: background, opacity: 0.4 },
          { offset: 0.43, color: background, opacity: 0.86 },
          { offset: 0.57, color: background },
        ]}
      />
    </>
  );
}
