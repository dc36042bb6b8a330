import { useParentLinks } from '../../api/parents';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import ActiveLinkRow from '../../components/parents/ActiveLinkRow';
import PendingLinkCard from '../../components/parents/PendingLinkCard';
import Screen from '../../components/Screen';

function renderChild(link) {
  if (link.status === 'pending') return <PendingLinkCard link={link} />;
  return (
    <ActiveLinkRow
      linkId={link.id}
      name={link.studentName}
      photoUrl={link.studentPhotoUrl}
      role="student"
      consequence="You will no longer see their progress, pay their fees or chat with their teachers."
    />
  );
}

export default function LinkedChildrenScreen({ navigation }) {
  const links = useParentLinks();
  return (
    <Screen
      title="Linked children"
      isScrollable={false}
      footer={
        <Button icon="add" label="Link a child" onPress={() => navigation.navigate('LinkChild')} />
      }
    >
      <PagedList
        query={links}
        isGrouped={false}
        renderItem={renderChild}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No child linked"
            message="Ask your child for an invite code, then tap Link a child."
          />
        }
      />
    </Screen>
  );
}
