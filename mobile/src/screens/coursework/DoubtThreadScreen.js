import { MAX_REPLY_LENGTH } from '@frontbench/rules/doubts';
import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { useRef } from 'react';
import { View } from 'react-native';
import { useDoubt, useReplyToDoubt } from '../../api/doubts';
import AppText from '../../components/AppText';
import DoubtActions from '../../components/coursework/DoubtActions';
import DoubtMessage from '../../components/coursework/DoubtMessage';
import DoubtStatusBadge from '../../components/coursework/DoubtStatusBadge';
import MessageComposer from '../../components/MessageComposer';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/coursework/doubtStyles';
import { layout } from '../../styles/layout';

function listMessages({ id, studentId, studentName, note, imageUrl, createdAt, replies }) {
  const question = {
    id,
    authorId: studentId,
    authorName: studentName,
    text: note,
    imageUrl,
    at: createdAt,
  };
  return [question, ...replies];
}

export default function DoubtThreadScreen({ route }) {
  const { doubtId } = route.params;
  const user = useUser();
  const scrollRef = useRef(null);
  const doubtQuery = useDoubt(doubtId);
  const replyToDoubt = useReplyToDoubt(doubtId);
  const doubt = hasUsableData(doubtQuery) ? doubtQuery.data : null;

  return (
    <Screen
      title="Doubt"
      subtitle={doubt && joinDetails(doubt.courseTitle, doubt.batchName)}
      query={doubtQuery}
      scrollRef={scrollRef}
      headerActions={
        doubt && (
          <View style={styles.headerBadge}>
            <DoubtStatusBadge status={doubt.status} />
          </View>
        )
      }
      footer={
        doubt &&
        doubt.status !== 'closed' && (
          <MessageComposer
            placeholder={isStaff(user) ? 'Write an answer' : 'Ask a follow-up'}
            maxLength={MAX_REPLY_LENGTH}
            allowsPhoto
            draftKey={doubtId}
            onSend={replyToDoubt.mutateAsync}
          />
        )
      }
    >
      {() => (
        <View
          style={layout.stack}
          onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          {listMessages(doubt).map((message) => (
            <DoubtMessage key={message.id} doubt={doubt} message={message} />
          ))}
          {doubt.status === 'open' && !isStaff(user) && (
            <AppText variant="caption" isCentered>
              You will get a notification when your teacher answers.
            </AppText>
          )}
          <DoubtActions doubt={doubt} />
        </View>
      )}
    </Screen>
  );
}
