import { ROLE_LABELS } from '@frontbench/rules/roles';
import { useIssueInvite, useParentLinks } from '../../api/parents';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import InviteCard from '../../components/parents/InviteCard';
import LinkRequestCard from '../../components/parents/LinkRequestCard';
import PendingLinkCard from '../../components/parents/PendingLinkCard';
import RemoveLinkButton from '../../components/parents/RemoveLinkButton';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';
import { colors } from '../../styles/theme';

function ActiveLinkRow({ linkId, name, photoUrl, role, consequence }) {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        title={name}
        subtitle={ROLE_LABELS[role]}
        action={
          <RemoveLinkButton
            linkId={linkId}
            isCompact
            label="Unlink"
            accessibilityLabel={`Unlink ${name}`}
            question={{
              title: `Unlink ${name}?`,
              message: `${consequence} ${name} will be told.`,
              confirmLabel: 'Unlink',
            }}
          />
        }
      />
    </RowGroup>
  );
}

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

function LinkedParents({ links }) {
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

function LinkedChildren({ links, onLinkChild }) {
  return (
    <Screen
      title="Linked children"
      isScrollable={false}
      footer={<Button icon="add" label="Link a child" onPress={onLinkChild} />}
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

export default function ParentLinksScreen({ navigation }) {
  const links = useParentLinks();
  if (useUser().role === 'student') return <LinkedParents links={links} />;
  return <LinkedChildren links={links} onLinkChild={() => navigation.navigate('LinkChild')} />;
}
