import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsOnline } from '../../api/hooks';
import WebFrame from '../../device/WebFrame';
import { layout } from '../../styles/layout';
import styles from '../../styles/materials/pdfStyles';
import Button from '../Button';
import EmptyState from '../EmptyState';
import TextBox from '../forms/TextBox';
import LoadingState from '../LoadingState';
import ProgressBar from '../ProgressBar';
import PdfToolbar from './PdfToolbar';
import { usePdfSession } from './usePdfSession';

function PasswordPrompt({ isRetry, onSubmit }) {
  const [password, setPassword] = useState('');
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This PDF has a password"
      message={isRetry ? 'That password is not right. Try again.' : 'Enter it to open the PDF.'}
      action={
        <View style={[styles.narrowContent, styles.passwordForm]}>
          <TextBox
            label="PDF password"
            placeholder="Password"
            secureTextEntry
            autoCapitalize="none"
            value={password}
            isInvalid={isRetry}
            onChangeText={setPassword}
            onSubmitEditing={() => onSubmit(password)}
          />
          <Button label="Open" onPress={() => onSubmit(password)} />
        </View>
      }
    />
  );
}

function PdfFailure({ message, onRetry }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={isOnline ? 'Could not show this PDF' : 'No connection'}
      message={isOnline ? message : 'This PDF is not saved on your device. Connect to open it.'}
      action={<Button label="Try again" onPress={onRetry} />}
    />
  );
}

function PendingState({ session, onRetry }) {
  const { passwordRequest, submitPassword, hasViewerTimedOut } = session;
  if (passwordRequest) {
    return <PasswordPrompt isRetry={passwordRequest.isRetry} onSubmit={submitPassword} />;
  }
  if (!hasViewerTimedOut) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="The PDF viewer has not loaded"
      message="Check your connection, then try again."
      action={<Button label="Try again" onPress={onRetry} />}
    />
  );
}

function PdfSession({ fileUrl, size, onRetry }) {
  const session = usePdfSession(fileUrl, size);
  const { frameProps, position, progress, errorMessage } = session;
  if (errorMessage) return <PdfFailure message={errorMessage} onRetry={onRetry} />;

  return (
    <View style={layout.fill}>
      {frameProps && <WebFrame title="PDF" {...frameProps} />}
      {position ? (
        <PdfToolbar {...position} onGoToPage={session.goToPage} onZoom={session.zoomBy} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.cover}>
          <PendingState session={session} onRetry={onRetry} />
          {!frameProps && progress > 0 && (
            <ProgressBar label="Downloading" fraction={progress} style={styles.narrowContent} />
          )}
        </ScrollView>
      )}
    </View>
  );
}

/** Fills its parent with the PDF at `fileUrl`. With its `size`, a large file opens page by page. */
export default function PdfView({ fileUrl, size }) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PdfSession
      key={`${fileUrl} ${retryCount}`}
      fileUrl={fileUrl}
      size={size}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
