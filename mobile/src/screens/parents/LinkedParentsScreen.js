import { useIssueInvite, useParentLinks } from '../../api/parents';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import ActiveLinkRow from '../../components/parents/ActiveLinkRow';
import InviteCard from '../../components/parents/InviteCard';
import LinkRequestCard from '../../components/parents/LinkRequestCard';
import Screen from '../../components/Screen';
import { colors } from '../../styles/theme';

function renderParent(link) {
  if (!link.parentId) return <InviteCard link={link} />;
  if (link.status === 'pending') return <LinkRequestCard link={link} />;
  return (
    <ActiveLinkRow
      linkId={link.id}
      name={link.parentName}
      photoUrl={link.parentPhotoUrl}
      role="parent"
      consequence="They will no longer see your progress or be able to pay your fees."
    />
  );
}

export default function LinkedParentsScreen() {
  const links = useParentLinks();
  const issueInvite = useIssueInvite();
  const hasPendingLink = links.data?.items.some(({ status }) => status === 'pending');
  return (
    <Screen
      title="Linked parents"
      isScrollable={false}
      footer={
        <Button
          variant={hasPendingLink ? 'secondary' : 'primary'}
          icon="person-add-outline"
          label={hasPendingLink ? 'Invite another parent' : 'Invite a parent'}
          requiresNetwork
          isLoading={issueInvite.isPending}
          onPress={() => issueInvite.mutate()}
        />
      }
    >
      <PagedList
        query={links}
        isGrouped={false}
        header={
          <AppText color={colors.inkMuted}>
            A linked parent sees your scores, attendance, assignments and fees, and can chat with
            your teachers. They never see your test answers or doubts.
          </AppText>
        }
        renderItem={renderParent}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No parent linked"
            message="Tap Invite a parent to get a code for them."
          />
        }
      />
    </Screen>
  );
}
