import { Text as NativeText } from 'react-native';
import { colours, fonts, typography } from '../config/theme';

export function Text({ variant = 'body', colour = colours.ink, weight, centred, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colour },
        weight && { fontFamily: fonts[weight] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
