import { useRef } from 'react';

// List props that keep its offset in `offsetRef`, and go back there when it is mounted afresh, as a
// sheet's list is in a browser after another screen.
export function useKeptScroll(offsetRef) {
  const list = useRef(null);
  const isRestored = useRef(false);

  // The list gets its height late and its rows a batch at a time, so this takes several tries.
  function restore() {
    const offset = offsetRef.current;
    if (!isRestored.current && offset > 0) list.current.scrollToOffset({ offset, animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // A hidden list reports an offset of 0.
    if (layoutMeasurement.height === 0) return;
    isRestored.current ||= contentOffset.y >= offsetRef.current - 1 || contentOffset.y === 0;
    if (isRestored.current) offsetRef.current = contentOffset.y;
  }

  return { ref: list, onLayout: restore, onContentSizeChange: restore, onScroll };
}
