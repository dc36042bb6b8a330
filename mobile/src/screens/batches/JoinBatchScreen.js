import JoinBatchCard from '../../components/batches/JoinBatchCard';
import Screen from '../../components/Screen';

export default function JoinBatchScreen({ navigation }) {
  return (
    <Screen title="Join a batch">
      <JoinBatchCard
        title="Enter your code"
        onJoined={(batch) => navigation.replace('BatchDetail', { batchId: batch.id })}
      />
    </Screen>
  );
}
