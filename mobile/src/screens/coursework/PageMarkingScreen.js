import { useRef, useState } from 'react';
import { useMarkedPage, useSaveMarkedPage } from '../../api/assignments';
import Button from '../../components/Button';
import RecordLoader from '../../components/forms/RecordLoader';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import Notice from '../../components/Notice';
import DrawingCanvas from '../../components/photos/DrawingCanvas';
import Screen from '../../components/Screen';

const TITLE = 'Draw on the page';

function PageMarking({ page, saveMutation, onSaved }) {
  const [strokes, setStrokes] = useState(page.strokes);
  const isSavedRef = useRef(false);
  const hasChanges = strokes !== page.strokes;
  useDiscardGuard(hasChanges, isSavedRef);

  function handleSuccess() {
    isSavedRef.current = true;
    onSaved();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={page.studentName}
      backIcon="close"
      isScrollable={false}
      footer={
        <>
          {saveMutation.error && <Notice tone="danger" message={saveMutation.error.message} />}
          <Button
            label="Save drawing"
            requiresNetwork
            isDisabled={!hasChanges}
            isLoading={saveMutation.isPending}
            onPress={() =>
              saveMutation.mutate({ strokes, version: page.version }, { onSuccess: handleSuccess })
            }
          />
        </>
      }
    >
      <DrawingCanvas fileUrl={page.fileUrl} strokes={strokes} onChange={setStrokes} />
    </Screen>
  );
}

export default function PageMarkingScreen({ navigation, route }) {
  const saveMutation = useSaveMarkedPage(route.params);
  return (
    <RecordLoader title={TITLE} query={useMarkedPage(route.params)}>
      {(page) => (
        <PageMarking page={page} saveMutation={saveMutation} onSaved={() => navigation.goBack()} />
      )}
    </RecordLoader>
  );
}
