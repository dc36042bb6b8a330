import { useState } from 'react';
import { View } from 'react-native';
import styles from '../../styles/materials/pdfStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import TextBox from '../forms/TextBox';
import IconButton from '../IconButton';

const ZOOM_STEP = 1.4;

export default function PdfToolbar({ pageNumber, pageCount, onGoToPage, onZoom }) {
  const [typedText, setTypedText] = useState(null);

  function goToTypedPage() {
    if (Number(typedText) >= 1) onGoToPage(Math.min(Number(typedText), pageCount));
    setTypedText(null);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isDisabled={pageNumber === 1}
          onPress={() => onGoToPage(pageNumber - 1)}
        />
        <TextBox
          label="Page number"
          inputMode="numeric"
          enterKeyHint="go"
          maxLength={5}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          value={typedText ?? String(pageNumber)}
          onChangeText={(text) => setTypedText(text.replace(/\D/g, ''))}
          onBlur={goToTypedPage}
          style={styles.pageBox}
          inputStyle={styles.pageInput}
        />
        <AppText color={colors.inkMuted} maxFontSizeMultiplier={1.3}>
          of {pageCount}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isDisabled={pageNumber === pageCount}
          onPress={() => onGoToPage(pageNumber + 1)}
        />
      </View>
      <View style={styles.controls}>
        <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
        <IconButton icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      </View>
    </View>
  );
}
