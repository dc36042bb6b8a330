import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FocusTrap from '../device/FocusTrap';
import styles from '../styles/components/overlayStyles';
import { layout } from '../styles/layout';
import { MAX_HEADER_FONT_SCALE, spacing } from '../styles/theme';
import AppText from './AppText';

const MAX_WIDTH = 460;

/** A modal dialog, open while mounted. It renders in a portal, outside its screen's contexts. */
export default function Dialog({ title, actions, onDismiss, children }) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(windowSize.height);
  const width = Math.min(windowSize.width * 0.9, MAX_WIDTH);
  const maxHeight = availableHeight - insets.top - insets.bottom - spacing.xl;
  return (
    <Portal>
      <FocusTrap label={title} onDismiss={onDismiss}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <View
            style={layout.fill}
            onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
          >
            <PaperDialog
              visible
              onDismiss={onDismiss}
              style={[styles.dialog, { width, maxHeight }]}
            >
              <ScrollView
                persistentScrollbar
                style={styles.dialogScroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.dialogSection, styles.dialogContent]}
              >
                <AppText
                  variant="title"
                  role="heading"
                  aria-level={2}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </AppText>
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
