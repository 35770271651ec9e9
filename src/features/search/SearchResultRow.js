import { ListRow } from '../../components';
import { dotted, sentence } from '../../format/words';
import { describeResult } from './describeResult';

export function SearchResultRow({ result, onPress }) {
  const { what, where, icon } = describeResult(result);
  return (
    <ListRow
      icon={icon}
      tone={result.type === 'stop' ? 'info' : 'neutral'}
      title={result.name}
      subtitle={dotted(result.indicator ?? what, where)}
      label={sentence(result.name, what, result.indicator, where)}
      onPress={onPress}
    />
  );
}
