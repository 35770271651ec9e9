import { useEffect, useRef } from 'react';

// List props that keep its offset in `offsetRef`, and go back there when it is mounted afresh.
export function useKeptScroll(offsetRef) {
  const list = useRef(null);
  const target = useRef(0);
  useEffect(() => {
    target.current = offsetRef.current;
    offsetRef.current = 0;
  }, [offsetRef]);

  return {
    ref: list,
    // Rows are drawn a batch at a time, so a far offset takes several steps.
    onContentSizeChange() {
      if (target.current > 0)
        list.current.scrollToOffset({ offset: target.current, animated: false });
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      const isOnItsWay =
        contentOffset.y >= offsetRef.current && contentOffset.y < target.current - 1;
      if (!isOnItsWay) target.current = 0;
      offsetRef.current = contentOffset.y;
    },
  };
}
