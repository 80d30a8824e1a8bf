import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 60;

/**
 * Keeps a FlashList at its end until the user scrolls up. FlashList's `autoscrollToBottomThreshold`
 * judges by distance alone, so it stops following when the keyboard opens or many messages arrive.
 */
export function useAutoScroll(listRef) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });

  const scrollToEnd = useCallback(() => {
    setIsAtEnd(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const previous = lastScrollRef.current;
    const current = { offset: contentOffset.y, contentHeight: contentSize.height };
    lastScrollRef.current = current;
    // Measuring rows also lowers the offset, but then the content shrinks with it.
    const hasScrolledUp =
      current.offset < previous.offset && current.contentHeight >= previous.contentHeight;
    const distanceToEnd = current.contentHeight - current.offset - layoutMeasurement.height;
    if (distanceToEnd <= END_TOLERANCE) setIsAtEnd(true);
    else if (hasScrolledUp) setIsAtEnd(false);
  }

  function handleResize() {
    if (isAtEnd) scrollToEnd();
  }

  return {
    isAtEnd,
    scrollToEnd,
    scrollHandlers: {
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
