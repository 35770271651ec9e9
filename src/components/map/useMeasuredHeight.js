import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The window's height stands in until the first layout. In a browser, a screen that is out of sight
// measures 0: it is then `isCollapsed`, and keeps its last height.
export function useMeasuredHeight() {
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [isCollapsed, setCollapsed] = useState(false);
  function onLayout({ nativeEvent: { layout } }) {
    setCollapsed(layout.height === 0);
    if (layout.height > 0) setHeight(layout.height);
  }
  return { height, isCollapsed, onLayout };
}
