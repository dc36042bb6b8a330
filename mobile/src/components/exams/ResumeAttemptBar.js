import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { isFrozen, useStoredAttempt } from '../../stores/attemptStore';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';

/** Leads back to an attempt on this device. It needs neither the network nor a cached list. */
export default function ResumeAttemptBar({ testId }) {
  const navigation = useNavigation();
  const attempt = useStoredAttempt(testId);
  if (!attempt) return null;

  const hasEnded = isFrozen(attempt);
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={1}>
          {attempt.title}
        </AppText>
        <AppText variant="caption">
          {hasEnded ? 'Waiting to submit' : 'Your timer is running'}
        </AppText>
      </View>
      <Button
        isCompact
        variant="gold"
        label={hasEnded ? 'Open' : 'Resume'}
        onPress={() => navigation.navigate('TestAttempt', { testId })}
      />
    </View>
  );
}
