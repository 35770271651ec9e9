import Bus from 'lucide-react-native/icons/bus';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import { colours } from '../config/theme';

export const MODE_ICONS = {
  bus: BusFront,
  coach: Bus,
  rail: TrainFront,
  metro: TrainFrontTunnel,
  subway: TrainFrontTunnel,
  tram: TramFront,
  ferry: Ship,
  walk: Footprints,
};

export function ModeIcon({ mode, size = 20, colour = colours.action }) {
  const Icon = MODE_ICONS[mode];
  return <Icon size={size} color={colour} />;
}
