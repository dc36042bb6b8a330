import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { ActivityIndicator, Image, Platform, View } from 'react-native';
import { uploadFile } from '../api/files';
import { useIsOnline } from '../api/hooks';
import styles from '../styles/components/composerStyles';
import { layout } from '../styles/layout';
import previewStyles from '../styles/photos/previewStyles';
import { colors } from '../styles/theme';
import ActionSheet from './ActionSheet';
import AppText from './AppText';
import TextBox from './forms/TextBox';
import { useDiscardGuard } from './forms/useDiscardGuard';
import IconButton from './IconButton';
import Notice from './Notice';
import { usePhotoPicker } from './photos/usePhotoPicker';

const CHARACTERS_PER_ROW = 28;
const MAX_ROW_COUNT = 4;

/** A browser's text area neither grows with its text nor submits on Enter by itself. */
function getBrowserInputProps(text, onSubmit) {
  const rowCount = Math.max(text.split('\n').length, Math.ceil(text.length / CHARACTERS_PER_ROW));
  return {
    rows: Math.min(rowCount, MAX_ROW_COUNT),
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}

function Spinner({ label }) {
  return <ActivityIndicator aria-label={label} color={colors.boardLight} style={styles.spinner} />;
}

function SendButton({ isSending, ...buttonProps }) {
  if (isSending) return <Spinner label="Sending" />;
  return (
    <IconButton icon="arrow-up" label="Send" isOnDark style={styles.sendButton} {...buttonProps} />
  );
}

function PhotoButton({ isDisabled, onPicked }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = usePhotoPicker({ onPicked });
  if (picker.isPreparing) return <Spinner label="Preparing photo" />;
  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Add a photo"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Add a photo"
          actions={picker.actions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/**
 * Awaits `onSend({ text, imageUrl, clientId })` and keeps the message if that rejects. `clientId`
 * is the same for each retry of an unchanged message. `trailing` replaces Send while it is empty.
 */
export default function MessageComposer({
  placeholder,
  maxLength,
  allowsPhoto = false,
  allowsEmpty = false,
  confirmsDiscard = false,
  isDisabled = false,
  trailing,
  onSend,
}) {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState(null);
  const [error, setError] = useState(null);
  const [isSending, setIsSending] = useState(false);
  // Refs change synchronously: state would miss a double tap.
  const isSendingRef = useRef(false);
  const attemptRef = useRef(null);
  const hasContent = text.trim() !== '' || photo !== null;
  const canSend = (hasContent || allowsEmpty) && isOnline && !isDisabled;
  useDiscardGuard(confirmsDiscard && hasContent);

  async function deliverMessage() {
    if (attemptRef.current?.text !== text || attemptRef.current.photo !== photo) {
      attemptRef.current = { text, photo, clientId: randomUUID() };
    }
    const attempt = attemptRef.current;
    if (photo && !attempt.imageUrl) attempt.imageUrl = (await uploadFile(photo)).url;
    await onSend({ text: text.trim(), imageUrl: attempt.imageUrl, clientId: attempt.clientId });
    attemptRef.current = null;
    // Keeps anything typed while the request was in flight.
    setText((currentText) => currentText.replace(text, ''));
    setPhoto(null);
  }

  async function handleSend() {
    if (!canSend || isSendingRef.current) return;
    isSendingRef.current = true;
    setIsSending(true);
    setError(null);
    await deliverMessage().catch(setError);
    isSendingRef.current = false;
    setIsSending(false);
  }

  return (
    <View style={styles.composer}>
      {error && <Notice tone="danger" message={`Not sent. ${error.message}`} />}
      {photo && (
        <View style={layout.row}>
          <Image aria-hidden source={{ uri: photo.uri }} style={previewStyles.thumbnail} />
          <AppText variant="caption" style={layout.fill}>
            {isSending ? 'Sending photo…' : 'Photo attached'}
          </AppText>
          <IconButton
            icon="close"
            label="Remove photo"
            isDisabled={isSending}
            onPress={() => setPhoto(null)}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        {allowsPhoto && (
          <PhotoButton
            isDisabled={isDisabled || isSending}
            onPicked={([picked]) => setPhoto(picked)}
          />
        )}
        <TextBox
          isRound
          multiline
          label={placeholder}
          placeholder={placeholder}
          maxLength={maxLength}
          readOnly={isDisabled}
          value={text}
          onChangeText={setText}
          style={layout.fill}
          inputStyle={styles.input}
          {...(Platform.OS === 'web' && getBrowserInputProps(text, handleSend))}
        />
        {trailing && !hasContent ? (
          trailing
        ) : (
          <SendButton isSending={isSending} isDisabled={!canSend} onPress={handleSend} />
        )}
      </View>
    </View>
  );
}
