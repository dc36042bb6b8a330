import { useEffect, useState } from 'react';
import { useTestSource } from '../../api/authoring';
import { useInstitute } from '../../api/institute';
import TestEditor from '../../components/authoring/TestEditor';
import RecordLoader from '../../components/forms/RecordLoader';
import Screen from '../../components/Screen';
import { useIsHydrated } from '../../stores/createUserStore';
import {
  buildDraftFromTest,
  buildEmptyDraft,
  closeDraft,
  getDraftKey,
  openDraft,
  useTestDraft,
  useTestDraftStore,
} from '../../stores/testDraftStore';

function DraftSession({ title, params, test }) {
  const { timeZone } = useInstitute();
  const { batchId } = params;
  const draftKey = getDraftKey(params);
  const draft = useTestDraft(draftKey);
  const isHydrated = useIsHydrated(useTestDraftStore);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isHydrated) return undefined;
    openDraft(draftKey, test ? buildDraftFromTest(test) : buildEmptyDraft(batchId, timeZone));
    setIsOpen(true);
    return () => closeDraft(draftKey);
  }, [isHydrated, draftKey, test, batchId, timeZone]);

  if (!isOpen || !draft) return <Screen title={title} />;
  return <TestEditor title={title} params={params} draft={draft} storedTest={test} />;
}

export default function TestEditorScreen({ route }) {
  const { params = {} } = route;
  const title = params.testId ? 'Edit test' : 'New test';
  return (
    <RecordLoader key={getDraftKey(params)} title={title} query={useTestSource(params.testId)}>
      {(test) => <DraftSession title={title} params={params} test={test} />}
    </RecordLoader>
  );
}
