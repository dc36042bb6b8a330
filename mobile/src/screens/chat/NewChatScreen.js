import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { useChatContacts, useOpenThread } from '../../api/chat';
import { useIsOnline } from '../../api/hooks';
import Avatar from '../../components/Avatar';
import { describeContact } from '../../components/chat/describeContact';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useUser } from '../../stores/authStore';

const NO_TEACHERS = {
  title: 'No teachers yet',
  message: 'Teachers appear here once your child is linked and has joined a batch.',
};
const NO_PARENTS = {
  title: 'No parents found',
  message: 'Parents appear here once they link to a student whom you teach.',
};

export default function NewChatScreen({ navigation, route }) {
  const user = useUser();
  const isParent = user.role === 'parent';
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const contacts = useChatContacts({ search, studentId: route.params?.studentId });
  const openThread = useOpenThread();

  function startChat(contact) {
    openThread.mutate(contact, {
      onSuccess: ({ id }) => navigation.replace('ChatThread', { threadId: id }),
    });
  }

  return (
    <Screen title={isParent ? 'Choose a teacher' : 'Choose a parent'} isScrollable={false}>
      <PagedList
        query={contacts}
        header={
          !isParent && <SearchField label="Search by student or parent" onSearch={setSearch} />
        }
        getItemKey={({ parentId, teacherId, studentId }) => `${parentId}${teacherId}${studentId}`}
        renderItem={(contact) => (
          <ListRow
            leading={<Avatar name={contact.contactName} photoUrl={contact.contactPhotoUrl} />}
            title={contact.contactName}
            subtitle={joinDetails(describeContact(contact, user), contact.courseTitles.join(', '))}
            isDisabled={!isOnline || openThread.isPending}
            onPress={() => startChat(contact)}
          />
        )}
        emptyState={<EmptyState icon="people-outline" {...(isParent ? NO_TEACHERS : NO_PARENTS)} />}
      />
    </Screen>
  );
}
