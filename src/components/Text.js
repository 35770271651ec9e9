import { Text as NativeText } from 'react-native';
import { colours, fonts, textScale, typography } from '../config/theme';

export function Text({ variant = 'body', colour = colours.ink, weight, centred, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={textScale.content}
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
