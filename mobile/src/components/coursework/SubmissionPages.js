import { parseFileId, PDF_TYPE } from '@frontbench/rules/files';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import styles from '../../styles/coursework/reviewStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import PdfView from '../materials/PdfView';
import ZoomableImage from '../photos/ZoomableImage';

/** Shows one file of `submission` at a time, with controls to step through and draw on them. */
export default function SubmissionPages({ submission }) {
  const navigation = useNavigation();
  const [fileIndex, setFileIndex] = useState(0);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const { files } = submission;
  const file = files[fileIndex];
  const isPdf = file.contentType === PDF_TYPE;

  function openDrawing() {
    navigation.navigate('PageMarking', {
      submissionId: submission.id,
      fileId: parseFileId(file.url),
    });
    setShowsOriginal(false);
  }

  return (
    <View style={layout.fill}>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label="Previous file"
          isDisabled={fileIndex === 0}
          onPress={() => setFileIndex(fileIndex - 1)}
        />
        <AppText variant="strong">{`File ${fileIndex + 1}/${files.length}`}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next file"
          isDisabled={fileIndex === files.length - 1}
          onPress={() => setFileIndex(fileIndex + 1)}
        />
        <View style={layout.fill} />
        {Boolean(file.markedUrl) && (
          <Button
            variant="text"
            isCompact
            label={showsOriginal ? 'Marked' : 'Original'}
            onPress={() => setShowsOriginal(!showsOriginal)}
          />
        )}
        {!isPdf && (
          <Button
            variant="text"
            isCompact
            icon="pencil"
            label="Draw"
            requiresNetwork
            onPress={openDrawing}
          />
        )}
      </View>
      {isPdf ? (
        <PdfView key={file.url} fileUrl={file.url} />
      ) : (
        <ZoomableImage
          fileUrl={showsOriginal ? file.url : (file.markedUrl ?? file.url)}
          label={file.name}
        />
      )}
    </View>
  );
}
