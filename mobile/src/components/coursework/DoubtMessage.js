import { parseFileId } from '@frontbench/rules/files';
import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/coursework/doubtStyles';
import Button from '../Button';
import ChatBubble from '../ChatBubble';
import PhotoPreview from '../photos/PhotoPreview';

/** `message` is a reply, or the doubt's own question in the shape of one. */
export default function DoubtMessage({ doubt, message }) {
  const navigation = useNavigation();
  const user = useUser();
  const { formatDayAndTime } = useDateFormat();
  const { authorId, authorName, imageUrl } = message;
  const isOwn = authorId === user.id;
  const isFromStudent = authorId === doubt.studentId;
  const otherSender = isFromStudent ? 'other' : 'teacher';
  const canDraw = Boolean(imageUrl) && isFromStudent && isStaff(user) && doubt.status !== 'closed';

  return (
    <ChatBubble
      sender={isOwn ? 'own' : otherSender}
      authorName={!isOwn && authorName}
      text={message.text}
      footnote={formatDayAndTime(message.at)}
    >
      {Boolean(imageUrl) && <PhotoPreview fileUrl={imageUrl} label={`Photo from ${authorName}`} />}
      {canDraw && (
        <Button
          variant="secondary"
          isCompact
          icon="pencil"
          label="Draw"
          accessibilityLabel="Draw on this photo"
          requiresNetwork
          style={styles.drawButton}
          onPress={() =>
            navigation.navigate('DoubtDrawing', {
              doubtId: doubt.id,
              fileId: parseFileId(imageUrl),
            })
          }
        />
      )}
    </ChatBubble>
  );
}
