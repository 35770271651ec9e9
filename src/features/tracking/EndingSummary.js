import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Flag from 'lucide-react-native/icons/flag';
import { SheetMessage } from '../../components/map/SheetMessage';

const LOOKS = {
  cancelled: { icon: CircleX, tone: 'severe' },
  passed: { icon: ChevronsRight, tone: 'warning' },
  finished: { icon: Flag, tone: 'neutral' },
  lost: { icon: CircleHelp, tone: 'neutral' },
};

export function EndingSummary({ ending: { kind, title, text } }) {
  return <SheetMessage {...LOOKS[kind]} title={title} text={text} />;
}
