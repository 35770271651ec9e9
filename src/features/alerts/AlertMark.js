import { tones } from '../../config/theme';
import { SEVERITIES } from './severities';

export function AlertMark({ severity, size = 16 }) {
  const Icon = SEVERITIES[severity].icon;
  return <Icon size={size} color={tones[severity].colour} />;
}
