import { useNavigation, useRoute } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';
import { useIsHydrated } from '../../stores/createUserStore';
import { getDraftKey, useTestDraft, useTestDraftStore } from '../../stores/testDraftStore';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/** For the editor's sub-screens. Renders `children({ draftKey, draft, returnToEditor })`. */
export default function DraftLoader({ title, children }) {
  const navigation = useNavigation();
  const editorParams = pick(useRoute().params ?? {}, ['testId', 'batchId']);
  const draftKey = getDraftKey(editorParams);
  const draft = useTestDraft(draftKey);
  const isHydrated = useIsHydrated(useTestDraftStore);
  // After a reload the editor is not on the stack, and popTo opens it.
  const returnToEditor = () => navigation.popTo('TestEditor', editorParams);

  if (draft) return children({ draftKey, draft, returnToEditor });
  return (
    <Screen title={title}>
      {isHydrated && (
        <EmptyState
          icon="create-outline"
          title="Open the test first"
          message="Questions are added from the test’s editor."
          action={<Button label="Open the test" onPress={returnToEditor} />}
        />
      )}
    </Screen>
  );
}
