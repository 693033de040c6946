import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';

interface ScrollRequest {
  targetRef: RefObject<ViewInstance | null>;
  /** The distance to leave between the top of the viewport and the target. */
  topOffset: number;
  animated: boolean;
}

/**
 * Attach `scrollRef` to a `ScrollView`. `scrollToView` takes effect after the next render, so its target may be
 * mounted by a state change in the same event.
 */
export function useScrollToView() {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [request, setRequest] = useState<ScrollRequest | null>(null);

  useLayoutEffect(() => {
    const contentView = scrollRef.current?.getInnerViewRef();
    if (!request || !contentView) return;
    const { targetRef, topOffset, animated } = request;
    targetRef.current?.measureLayout(contentView, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - topOffset, animated });
    });
  }, [request]);

  return { scrollRef, scrollToView: setRequest };
}
