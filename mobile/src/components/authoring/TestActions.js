import { useNavigation } from '@react-navigation/native';
import { useDeleteTest } from '../../api/authoring';
import { removeDraft } from '../../stores/testDraftStore';
import ActionMenu from '../ActionMenu';
import { confirmAction } from '../confirmAction';

/** The header menu of a stored test. The server refuses to delete one that `hasAttempts`. */
export default function TestActions({ test, hasAttempts }) {
  const navigation = useNavigation();
  const deletion = useDeleteTest(test.id);

  function leaveDeletedTest() {
    navigation.popTo('BatchDetail', { batchId: test.batchId, section: 'tests' });
    removeDraft(test.id);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this test?',
      message: `“${test.title}” and its questions will be deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: leaveDeletedTest });
  }

  const actions = [
    {
      label: 'Copy to a batch',
      icon: 'copy-outline',
      requiresNetwork: true,
      onPress: () => navigation.navigate('TestCopy', { testId: test.id }),
    },
    !hasAttempts && {
      label: 'Delete test',
      icon: 'trash-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmDeletion,
    },
  ];
  return <ActionMenu title={test.title} actions={actions} isOnDark />;
}
