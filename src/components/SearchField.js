import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, fonts, radius, space, textScale, TOUCH_SIZE } from '../config/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const [hasFocus, setHasFocus] = useState(false);
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.field, hasFocus && styles.focused, style]}>
      {!hasLargeText && <IconTile icon={Search} size={32} round />}
      <TextInput
        aria-label={label}
        placeholder={hasLargeText ? 'Search' : label}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={textScale.content}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          colour={colours.muted}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.action },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
