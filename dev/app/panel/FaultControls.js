import { Chip } from '../../../src/components';
import { FEED_GROUPS, SERVER_STATES } from '../../devServer/createFaults';
import { runControl, useScene } from '../devServerClient';
import { capitalised, Group } from './Group';

export function FaultControls() {
  const scene = useScene();
  const groups = Object.entries(FEED_GROUPS)
    .map(([label, names]) => ({ label, feeds: names.filter((name) => scene.feeds.includes(name)) }))
    .filter(({ feeds }) => feeds.length > 0)
    .map((group) => ({ ...group, isStopped: scene.stoppedFeeds.includes(group.feeds[0]) }));

  return (
    <>
      {groups.length > 0 && (
        <Group title="Stop a feed">
          {groups.map(({ label, feeds, isStopped }) => (
            <Chip
              key={label}
              role="checkbox"
              label={capitalised(label)}
              selected={isStopped}
              onPress={() => runControl(isStopped ? 'startFeeds' : 'stopFeeds', { feeds })}
            />
          ))}
        </Group>
      )}
      <Group title="Server">
        {SERVER_STATES.map((state) => (
          <Chip
            key={state}
            label={capitalised(state)}
            selected={state === scene.server}
            onPress={() => runControl('setServer', { state })}
          />
        ))}
      </Group>
    </>
  );
}
