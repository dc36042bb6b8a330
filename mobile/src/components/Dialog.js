import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import FocusTrap from '../device/FocusTrap';
import styles from '../styles/components/overlayStyles';
import { layout } from '../styles/layout';
import AppText from './AppText';

const MAX_WIDTH = 460;
// The height left for the title, the actions and the margins around the scrolling content.
const RESERVED_HEIGHT = 220;

/** A modal dialog, open while mounted. It renders in a portal, outside its screen's contexts. */
export default function Dialog({ title, actions, onDismiss, children }) {
  const windowSize = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowSize.height);
  const width = Math.min(windowSize.width * 0.9, MAX_WIDTH);
  return (
    <Portal>
      <FocusTrap label={title} onDismiss={onDismiss}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <View
            style={layout.fill}
            onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
          >
            <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
              <View>
                <AppText variant="title" role="heading" aria-level={2} style={styles.dialogSection}>
                  {title}
                </AppText>
              </View>
              <ScrollView
                style={{ maxHeight: availableHeight - RESERVED_HEIGHT }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.dialogSection, styles.dialogContent]}
              >
                {children}
              </ScrollView>
              <View style={[styles.dialogSection, styles.dialogActions]}>{actions}</View>
            </PaperDialog>
          </View>
        </KeyboardAvoidingView>
      </FocusTrap>
    </Portal>
  );
}
