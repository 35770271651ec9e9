import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';

export function BackButton(props) {
  return <IconButton icon={ArrowLeft} label="Back" onPress={useGoBack()} {...props} />;
}
