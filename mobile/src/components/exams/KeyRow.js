import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import ListRow from '../ListRow';

export default function KeyRow({ testId, isKeyReleased, keyReleaseAt }) {
  const navigation = useNavigation();
  const { formatDayAndTimeInSentence } = useDateFormat();
  return (
    <ListRow
      icon={isKeyReleased ? 'checkmark-done-outline' : 'lock-closed-outline'}
      title="Answers and explanations"
      subtitle={
        isKeyReleased
          ? 'Go through each question'
          : `Out by ${formatDayAndTimeInSentence(keyReleaseAt)}`
      }
      onPress={isKeyReleased ? () => navigation.navigate('TestReview', { testId }) : undefined}
    />
  );
}
