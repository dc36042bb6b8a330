import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useGroups } from '../../api/groups';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import Button from '../Button';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import GroupRow from './GroupRow';
import SplitBatchDialog from './SplitBatchDialog';

function GroupTools({ batch, hasGroups }) {
  const navigation = useNavigation();
  const [isSplitting, setIsSplitting] = useState(false);
  return (
    <View style={layout.spreadRow}>
      <Button
        isCompact
        variant="secondary"
        icon="shuffle-outline"
        label="Split evenly"
        requiresNetwork
        isDisabled={batch.studentCount === 0}
        onPress={() => setIsSplitting(true)}
      />
      <Button
        isCompact
        icon="add"
        label="New group"
        requiresNetwork
        onPress={() => navigation.navigate('GroupForm', { batchId: batch.id })}
      />
      {isSplitting && (
        <SplitBatchDialog
          batch={batch}
          hasGroups={hasGroups}
          onDismiss={() => setIsSplitting(false)}
        />
      )}
    </View>
  );
}

/** The groups of `batch`, or without it a student's groups in every batch. */
export default function GroupList({ batch }) {
  const canManage = isStaff(useUser());
  const groups = useGroups(batch?.id);
  return (
    <PagedList
      query={groups}
      header={
        canManage &&
        groups.data && <GroupTools batch={batch} hasGroups={groups.data.items.length > 0} />
      }
      renderItem={(group) => <GroupRow group={group} showsCourse={!batch} canManage={canManage} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title="No groups yet"
          message={
            canManage
              ? 'Put students in groups, and each test gets a leaderboard among peers.'
              : 'When your teacher puts you in a group, its leaderboards appear here.'
          }
        />
      }
    />
  );
}
