import GroupList from '../../components/groups/GroupList';
import Screen from '../../components/Screen';

export default function GroupsScreen() {
  return (
    <Screen title="Groups" isScrollable={false}>
      <GroupList />
    </Screen>
  );
}
