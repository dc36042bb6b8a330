import { MAX_REPLY_LENGTH } from '@frontbench/rules/doubts';
import { buildFileUrl } from '@frontbench/rules/files';
import { useRef, useState } from 'react';
import { useReplyToDoubt } from '../../api/doubts';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import MessageComposer from '../../components/MessageComposer';
import DrawingCanvas from '../../components/photos/DrawingCanvas';
import Screen from '../../components/Screen';

export default function DoubtDrawingScreen({ navigation, route }) {
  const fileUrl = buildFileUrl(route.params.fileId);
  const replyToDoubt = useReplyToDoubt(route.params.doubtId);
  const [strokes, setStrokes] = useState([]);
  const isSentRef = useRef(false);
  const hasStrokes = strokes.length > 0;
  useDiscardGuard(hasStrokes, isSentRef);

  async function sendDrawing(message) {
    await replyToDoubt.mutateAsync({
      ...message,
      drawing: hasStrokes ? { fileUrl, strokes } : undefined,
    });
    isSentRef.current = true;
    navigation.goBack();
  }

  return (
    <Screen
      title="Draw your answer"
      backIcon="close"
      isScrollable={false}
      footer={
        <MessageComposer
          placeholder="Add an explanation"
          maxLength={MAX_REPLY_LENGTH}
          draftKey={`drawing:${route.params.doubtId}`}
          allowsEmpty={hasStrokes}
          onSend={sendDrawing}
        />
      }
    >
      <DrawingCanvas fileUrl={fileUrl} strokes={strokes} onChange={setStrokes} />
    </Screen>
  );
}
