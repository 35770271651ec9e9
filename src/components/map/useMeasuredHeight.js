import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The window's height stands in until the first layout.
export function useMeasuredHeight() {
  const [height, setHeight] = useState(useWindowDimensions().height);
  // A screen that is out of sight measures 0 in a browser.
  const onLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);
  return { height, onLayout };
}
