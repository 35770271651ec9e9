import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, EmptyState } from '../components';

export function Breakdown({ resetErrorBoundary, children }) {
  return (
    <EmptyState
      icon={Wrench}
      tone="warning"
      title="Something went wrong"
      text="Your favourites and settings are safe."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    >
      {children}
    </EmptyState>
  );
}

function ScreenBreakdown(props) {
  const navigation = useNavigation();
  return (
    <Breakdown {...props}>
      {navigation.canGoBack() && (
        <Button variant="plain" label="Go back" onPress={() => navigation.goBack()} />
      )}
    </Breakdown>
  );
}

export function withinBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ScreenBreakdown}>{children}</ErrorBoundary>;
}
