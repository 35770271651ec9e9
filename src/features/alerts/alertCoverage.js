import { toMs } from '../../format/time';

const MODE_PLURALS = {
  bus: 'buses',
  coach: 'coaches',
  rail: 'trains',
  metro: 'the metro',
  subway: 'the underground',
  tram: 'trams',
  ferry: 'ferries',
};

function listModes(modes) {
  const names = Object.keys(MODE_PLURALS)
    .filter((mode) => modes.includes(mode))
    .map((mode) => MODE_PLURALS[mode]);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

// What the answers of /alerts let us say. `state` is "failed" when any feed could not be read,
// "none" when an answer's place has no feed, and otherwise "ok". The rest name modes, in words.
export function coverageOf(answers) {
  const rows = answers.flatMap((answer) => answer.coverage);
  const modesWhere = (test) => listModes(rows.filter(test).map((row) => row.mode));
  const hasFeed = (state) => answers.some((answer) => answer.feed === state);
  const checks = rows.filter((row) => row.feed === 'ok' && row.checkedAt);
  return {
    state: ['failed', 'none'].find(hasFeed) ?? 'ok',
    checked: modesWhere((row) => row.feed === 'ok'),
    failed: modesWhere((row) => row.feed === 'failed'),
    uncovered: modesWhere((row) => row.feed === 'none' || row.partial),
    isPatchy: rows.some(
      (row) =>
        row.feed !== 'none' &&
        rows.some(({ mode, feed, partial }) => mode === row.mode && (feed === 'none' || partial)),
    ),
    checkedAt:
      checks.length > 0 ? Math.min(...checks.map((row) => toMs(row.checkedAt))) : undefined,
  };
}

export function uncoveredWords({ uncovered, isPatchy }) {
  if (!uncovered) return undefined;
  return `No alert feed covers ${uncovered} ${isPatchy ? 'at some of these stops' : 'here'}.`;
}
