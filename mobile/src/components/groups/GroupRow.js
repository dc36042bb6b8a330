import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDeleteGroup } from '../../api/groups';
import ActionMenu from '../ActionMenu';
import { confirmAction } from '../confirmAction';
import ListRow from '../ListRow';

function GroupMenu({ group: { id: groupId, batchId, name } }) {
  const navigation = useNavigation();
  const deleteGroup = useDeleteGroup(groupId);

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'Its leaderboards go with it. Scores and ranks stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteGroup.mutate();
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        {
          label: 'Edit group',
          icon: 'create-outline',
          requiresNetwork: true,
          onPress: () => navigation.navigate('GroupForm', { batchId, groupId }),
        },
        {
          label: 'Delete group',
          icon: 'trash-outline',
          isDestructive: true,
          requiresNetwork: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}

export default function GroupRow({ group, showsCourse, canManage }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={group.name}
      subtitle={joinDetails(
        showsCourse && group.courseTitle,
        formatCount(group.studentIds.length, 'student'),
      )}
      action={canManage && <GroupMenu group={group} />}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );
}
