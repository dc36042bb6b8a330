import { isStaff } from '@frontbench/rules/roles';
import { View } from 'react-native';
import { useBatches } from '../../api/batches';
import BatchRow from '../../components/batches/BatchRow';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';

export default function BatchesScreen({ navigation }) {
  const canCreate = isStaff(useUser());
  const batches = useBatches();
  return (
    <Screen title="Batches" isScrollable={false}>
      <PagedList
        query={batches}
        header={
          <View style={layout.spreadRow}>
            <Button
              isCompact
              variant="secondary"
              icon="book-outline"
              label="All courses"
              onPress={() => navigation.navigate('Courses')}
            />
            <Button
              isCompact
              icon="add"
              label={canCreate ? 'New batch' : 'Join a batch'}
              requiresNetwork
              onPress={() => navigation.navigate(canCreate ? 'BatchForm' : 'JoinBatch')}
            />
          </View>
        }
        renderItem={(batch) => <BatchRow batch={batch} />}
        emptyState={
          <EmptyState
            icon="library-outline"
            title="No batches yet"
            message={
              canCreate
                ? 'Create a batch, then share its code with your students.'
                : 'Join one with the code from your teacher.'
            }
          />
        }
      />
    </Screen>
  );
}
