import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState, Screen, StackHeader } from '@/shared/ui';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen testID="app-crash-screen">
      {navigation.canGoBack() && <StackHeader title="Back" />}
      <ErrorState
        title="Something went wrong"
        message="This screen stopped working. Your saved plans are safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Confines a crash to its page, so that navigation keeps working. */
export function PageErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
