import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { IconTile, Text } from '../../components';
import { colours } from '../../config/theme';
import { LineStopRow } from './LineStopRow';

// Stands on the line in place of stops that are left out, and brings them back.
export function FoldedStops({ label, ...row }) {
  const name = (
    <Text weight="semibold" colour={colours.action}>
      {label}
    </Text>
  );
  return (
    <LineStopRow name={name} marker={<IconTile icon={ChevronsUpDown} size={26} round />} {...row} />
  );
}
