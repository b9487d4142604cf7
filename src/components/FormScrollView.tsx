import React, { useRef } from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

/** Leaves room for the error or the controls under a field. */
const BOTTOM_MARGIN = 64;

interface FormScrollViewProps {
  children: React.ReactNode;
}

/**
 * Scrolls the focused field back into view when the keyboard shrinks the viewport,
 * which iOS does not do by itself. Use it inside `KeyboardAvoider`.
 */
export function FormScrollView({
  children,
}: FormScrollViewProps): React.JSX.Element {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function revealFocusedField(): void {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + BOTTOM_MARGIN - viewport.height;
        const offset = Math.min(Math.max(viewport.offset, minOffset), top);
        scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      contentContainerClassName="grow"
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => {
          focusedFieldRef.current = target;
        }}
        onBlur={() => {
          focusedFieldRef.current = null;
        }}
        className="grow px-5 pb-4 pt-1"
      >
        {children}
      </View>
    </ScrollView>
  );
}
