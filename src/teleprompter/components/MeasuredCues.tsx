import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Cue } from '../../api/types';
import { createTimeline } from '../layout/cue-timeline';
import { segmentCue } from '../layout/segment-cue';
import type { Typography } from '../typography';
import { CueRows } from './CueRows';
import { TextMeasurer } from './TextMeasurer';

interface MeasuredCuesProps {
  transcript: Cue[];
  typography: Typography;
  isScrolling: boolean;
  showsLeadIn: boolean;
  positionMs: SharedValue<number>;
}

/**
 * The platform shapes and measures each word. Wrapping and word order are computed
 * from those widths, so they are the same on every platform and in both directions.
 */
export function MeasuredCues({
  transcript,
  ...rowProps
}: MeasuredCuesProps): React.JSX.Element {
  const { typography, isScrolling } = rowProps;
  const [width, setWidth] = useState(0);
  const [widthsByText, setWidthsByText] = useState(new Map<string, number>());
  const cues = useMemo(() => transcript.map(segmentCue), [transcript]);
  const texts = useMemo(() => {
    const segments = cues.flatMap(cue => cue.words.flat());
    const spokenSegments = segments.filter(segment => !segment.isSpace);
    return [...new Set(spokenSegments.map(segment => segment.text))];
  }, [cues]);
  const blocks = useMemo(() => {
    if (width === 0 || !texts.every(text => widthsByText.has(text))) {
      return null;
    }
    const metrics = {
      fontSize: typography.fontSize,
      maxWidth: width,
      getTextWidth: (text: string) => widthsByText.get(text) ?? 0,
    };
    return createTimeline(cues, metrics, isScrolling);
  }, [cues, isScrolling, texts, typography.fontSize, width, widthsByText]);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <TextMeasurer
        texts={texts}
        typography={typography}
        onMeasure={setWidthsByText}
      />
      {blocks && <CueRows blocks={blocks} width={width} {...rowProps} />}
    </View>
  );
}
