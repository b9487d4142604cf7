import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  useAnimatedReaction,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Cue } from '../../../api/types';
import { getActiveBlockIndex } from '../../../teleprompter/layout/cue-timeline';

interface TranscriptScrollProps
  extends Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns props for a scroll view that ends with the transcript. It scrolls by an equal
 * share for each cue, from the top at the first to the bottom at the last.
 */
export function useTranscriptScroll(
  transcript: Cue[],
  positionMs: SharedValue<number>,
): TranscriptScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const heights = useRef({ viewport: 0, content: 0 });
  const isMotionReduced = useReducedMotion();
  const startTimesMs = transcript.map(cue => cue.startMs);

  function scrollToCue(cueIndex: number): void {
    const { content, viewport } = heights.current;
    scrollRef.current?.scrollTo({
      y: (Math.max(content - viewport, 0) * cueIndex) / (transcript.length - 1),
      animated: !isMotionReduced,
    });
  }

  useAnimatedReaction(
    () => getActiveBlockIndex(startTimesMs, positionMs.get()),
    (cueIndex, previousIndex) => {
      if (previousIndex !== null && cueIndex !== previousIndex) {
        scheduleOnRN(scrollToCue, cueIndex);
      }
    },
  );

  return {
    ref: scrollRef,
    onLayout: ({ nativeEvent }) => {
      heights.current.viewport = nativeEvent.layout.height;
    },
    onContentSizeChange: (_width, height) => {
      heights.current.content = height;
    },
  };
}
