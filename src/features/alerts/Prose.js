import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { space } from '../../config/theme';

const BULLET = '• ';

function Passage({ text }) {
  const isItem = text.startsWith(BULLET);
  return (
    <View style={styles.passage}>
      {isItem && (
        <Text aria-hidden variant="prose">
          •
        </Text>
      )}
      <Text variant="prose" selectable style={styles.words}>
        {isItem ? text.slice(BULLET.length) : text}
      </Text>
    </View>
  );
}

// A feed's plain text, set as paragraphs and list items.
export function Prose({ text }) {
  return (
    <View style={styles.prose}>
      {text.split(/\n{2,}|\n(?=• )/).map((passage, index) => (
        <Passage key={index} text={passage} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: { gap: space.sm },
  passage: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
