import { formatCount } from '@frontbench/rules/text';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { useRegister, useSaveRegister } from '../../api/attendance';
import { useSession } from '../../api/sessions';
import RegisterRow from '../../components/attendance/RegisterRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';

function describeNewRegister(session) {
  return session?.status === 'scheduled'
    ? 'Tap those who were absent. Saving marks this class as held, so it cannot be started live.'
    : 'Tap those who were absent, then save.';
}

export default function RegisterScreen({ route }) {
  const { sessionId } = route.params;
  const [search, setSearch] = useState('');
  // Each is { studentId, isPresent, wasPresent }, for a mark that differs from the saved one.
  const [changes, setChanges] = useState([]);
  const session = useSession(sessionId).data;
  const registerQuery = useRegister(sessionId, search);
  const saveRegister = useSaveRegister(sessionId);
  useDiscardGuard(changes.length > 0);

  const { studentCount = 0, markedCount, presentCount } = registerQuery.data ?? {};
  const isNew = studentCount > 0 && markedCount === 0;
  const presentDifference = sumBy(changes, (change) => change.isPresent - change.wasPresent);
  const currentPresentCount = (isNew ? studentCount : presentCount) + presentDifference;

  function renderEntry(entry) {
    const wasPresent = isNew || entry.isPresent;
    const change = changes.find(({ studentId }) => studentId === entry.id);
    function setPresence(isPresent) {
      const otherChanges = changes.filter((other) => other !== change);
      const newChange = { studentId: entry.id, isPresent, wasPresent };
      setChanges(isPresent === wasPresent ? otherChanges : [...otherChanges, newChange]);
    }
    return (
      <RegisterRow
        entry={entry}
        isPresent={change?.isPresent ?? wasPresent}
        onChange={setPresence}
      />
    );
  }

  function saveChanges() {
    const marks = changes.map(({ studentId, isPresent }) => ({ studentId, isPresent }));
    saveRegister.mutate(marks, {
      async onSuccess() {
        await registerQuery.refetch();
        setChanges((current) => current.filter((change) => !changes.includes(change)));
      },
    });
  }

  return (
    <Screen
      title="Register"
      subtitle={session?.title}
      isScrollable={false}
      footer={
        studentCount > 0 && (
          <>
            <AppText variant="strong" isCentered>
              {currentPresentCount} of {formatCount(studentCount, 'student')} present
            </AppText>
            <Button
              label="Save register"
              requiresNetwork
              isDisabled={!isNew && changes.length === 0}
              isLoading={saveRegister.isPending}
              onPress={saveChanges}
            />
          </>
        )
      }
    >
      <PagedList
        query={registerQuery}
        renderItem={renderEntry}
        header={
          <>
            {isNew && <Notice message={describeNewRegister(session)} />}
            <SearchField label="Search students" onSearch={setSearch} />
          </>
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={search ? 'No student has that name' : 'No students yet'}
            message={
              search ? 'Check the spelling.' : 'Students appear here once they join the batch.'
            }
          />
        }
      />
    </Screen>
  );
}
