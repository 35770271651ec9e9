import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import config from '../../app.json';
import icon from '../../assets/icon.png';
import { Divider, ListRow, Screen, Text } from '../components';
import { colours, radius, space } from '../config/theme';
import { dataCredits, MAP_TERMS, PRIVACY } from '../features/settings/aboutWords';
import { Group, Groups } from '../features/settings/Groups';
import { inLondon, MINUTE_MS } from '../format/time';
import { useNow } from '../hooks/useNow';
import { openLink } from '../services/openLink';

function Credits({ sources }) {
  return sources.map(({ name, credit, url }, index) => (
    <Fragment key={name}>
      {index > 0 && <Divider />}
      <ListRow
        role="link"
        title={name}
        subtitle={credit}
        trailing={<ExternalLink size={18} color={colours.outline} />}
        onPress={() => openLink(url)}
      />
    </Fragment>
  ));
}

export function AboutScreen() {
  const { year } = inLondon(useNow(MINUTE_MS));
  return (
    <Screen title="About">
      <Groups>
        <View style={styles.identity}>
          <Image source={icon} aria-hidden style={styles.icon} />
          <Text variant="headline">Stopside</Text>
          <Text
            colour={colours.muted}
            centred
          >{`${config.expo.description}\nVersion ${config.expo.version}`}</Text>
        </View>
        <Group label="Privacy" padded>
          {PRIVACY.map((paragraph, index) => (
            <Text key={paragraph} weight={index === 0 ? 'semibold' : 'regular'}>
              {paragraph}
            </Text>
          ))}
        </Group>
        <Group label="Data credits">
          <Credits sources={dataCredits(year)} />
        </Group>
        <Group label="Maps">
          <Credits sources={MAP_TERMS} />
        </Group>
      </Groups>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs, paddingTop: space.xl },
  icon: { width: 72, height: 72, marginBottom: space.sm, borderRadius: radius.floating },
});
