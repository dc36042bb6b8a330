import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import FrozenAttempt from '../../components/exams/FrozenAttempt';
import RunningAttempt from '../../components/exams/RunningAttempt';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {
  isFrozen,
  useAreAttemptsLoaded,
  useStoredAttempt,
  useStoredPaper,
} from '../../stores/attemptStore';

export default function TestAttemptScreen({ navigation, route }) {
  const { testId } = route.params;
  const areAttemptsLoaded = useAreAttemptsLoaded();
  const isFocused = useIsFocused();
  const attempt = useStoredAttempt(testId);
  const paper = useStoredPaper(testId);
  const hasAttempt = Boolean(attempt && paper);
  const hadAttemptRef = useRef(false);

  // An attempt leaves the store once it is submitted. Opening this address never starts one.
  useEffect(() => {
    if (hasAttempt) {
      hadAttemptRef.current = true;
    } else if (areAttemptsLoaded && isFocused) {
      navigation.replace(hadAttemptRef.current ? 'TestResult' : 'TestDetail', { testId });
    }
  }, [areAttemptsLoaded, hasAttempt, isFocused, navigation, testId]);

  if (!hasAttempt) {
    return (
      <Screen title="Test">
        <LoadingState />
      </Screen>
    );
  }
  if (isFrozen(attempt)) return <FrozenAttempt attempt={attempt} />;
  return <RunningAttempt attempt={attempt} paper={paper} />;
}
