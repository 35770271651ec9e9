import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

// Each has its own shape and word, so that none depends on colour.
export const SEVERITIES = {
  info: { rank: 0, word: 'Notice', icon: Info },
  warning: { rank: 1, word: 'Warning', icon: TriangleAlert },
  severe: { rank: 2, word: 'Severe', icon: OctagonAlert },
};

export const rankOf = ({ severity }) => SEVERITIES[severity].rank;
