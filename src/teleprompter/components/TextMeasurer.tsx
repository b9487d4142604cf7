import React, { useRef } from 'react';
import { View } from 'react-native';
import type { Typography } from '../typography';
import { CueText } from './CueText';

interface TextMeasurerProps {
  /** Distinct texts. */
  texts: string[];
  typography: Typography;
  /** Called once every text has a width, and again when a width changes. */
  onMeasure(widthsByText: Map<string, number>): void;
}

/** Lays out `texts` invisibly, each on one unconstrained line. */
export function TextMeasurer({
  texts,
  typography,
  onMeasure,
}: TextMeasurerProps): React.JSX.Element {
  const widthsByText = useRef(new Map<string, number>()).current;

  function recordWidth(text: string, width: number): void {
    // A hidden screen reports a width of 0, which must not replace a real width.
    const knownWidth = widthsByText.get(text);
    if (knownWidth === width || (knownWidth !== undefined && width === 0)) {
      return;
    }
    widthsByText.set(text, width);
    if (texts.every(otherText => widthsByText.has(otherText))) {
      onMeasure(new Map(widthsByText));
    }
  }

  return (
    <View className="absolute inset-0 overflow-hidden opacity-0">
      <View className="absolute w-[4000px] items-start">
        {texts.map(text => (
          <CueText
            key={text}
            style={typography}
            onLayout={event =>
              recordWidth(text, event.nativeEvent.layout.width)
            }
          >
            {text}
          </CueText>
        ))}
      </View>
    </View>
  );
}
