import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAreAttemptsLoaded, useStoredAttempt, useStoredPaper } from '../../stores/attemptStore';
import LoadingState from '../LoadingState';
import Screen from '../Screen';

/** Opens the attempt at `testId` if this device holds one, and renders `children` otherwise. */
export default function AttemptRedirect({ testId, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const areAttemptsLoaded = useAreAttemptsLoaded();
  const attempt = useStoredAttempt(testId);
  const paper = useStoredPaper(testId);
  const hasAttempt = Boolean(attempt && paper);

  useEffect(() => {
    if (hasAttempt && isFocused) navigation.replace('TestAttempt', { testId });
  }, [hasAttempt, isFocused, navigation, testId]);

  if (areAttemptsLoaded && !hasAttempt) return children;
  return (
    <Screen title="Test">
      <LoadingState />
    </Screen>
  );
}
