import { useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useIsOnline } from '../api/hooks';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { hasContent } from '../stores/messageDraftStore';
import styles from '../styles/components/composerStyles';
import { layout } from '../styles/layout';
import previewStyles from '../styles/photos/previewStyles';
import { colors, MAX_FOOTER_FONT_SCALE } from '../styles/theme';
import ActionSheet from './ActionSheet';
import AppText from './AppText';
import TextBox from './forms/TextBox';
import IconButton from './IconButton';
import Notice from './Notice';
import { usePhotoPicker } from './photos/usePhotoPicker';
import RemoteImage from './RemoteImage';
import { useHasLargeText } from './useHasLargeText';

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
 * With a `draftKey`, which `allowsPhoto` requires, an unsent message survives closing the app.
 */
export default function MessageComposer({
  placeholder,
  maxLength,
  draftKey,
  allowsPhoto = false,
  allowsEmpty = false,
  isDisabled = false,
  trailing,
  onSend,
}) {
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const { draft, isSending, sendError, sendDraft, setText, attachPhoto, removePhoto } =
    useMessageDraft(draftKey, onSend);
  const { text, photo, attempt } = draft;
  const canSend = (hasContent(draft) || allowsEmpty) && isOnline && !isDisabled;

  function handleSend() {
    if (canSend) sendDraft();
  }

  return (
    <View style={styles.composer}>
      {attempt && !isSending && (
        <Notice
          tone="danger"
          maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
          message={`Not sent. ${sendError?.message ?? 'Send it again.'}`}
        />
      )}
      {photo && (
        <View style={layout.row}>
          <RemoteImage
            fileUrl={photo.storeKey}
            label="Attached photo"
            style={previewStyles.thumbnail}
          />
          <AppText variant="caption" style={layout.fill}>
            {isSending ? 'Sending photo…' : 'Photo attached'}
          </AppText>
          <IconButton
            icon="close"
            label="Remove photo"
            isDisabled={isSending}
            onPress={removePhoto}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        {allowsPhoto && (
          <PhotoButton
            isDisabled={isDisabled || isSending}
            onPicked={([picked]) => attachPhoto(picked)}
          />
        )}
        <TextBox
          isRound
          multiline
          label={placeholder}
          placeholder={hasLargeText ? 'Message' : placeholder}
          maxLength={maxLength}
          readOnly={isDisabled}
          value={text}
          onChangeText={setText}
          style={layout.fill}
          inputStyle={styles.input}
          {...(Platform.OS === 'web' && getBrowserInputProps(text, handleSend))}
        />
        {trailing && !hasContent(draft) ? (
          trailing
        ) : (
          <SendButton isSending={isSending} isDisabled={!canSend} onPress={handleSend} />
        )}
      </View>
    </View>
  );
}
