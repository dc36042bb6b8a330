import { PDF_TYPE } from '@frontbench/rules/files';
import { formatFileSize } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import styles from '../../styles/photos/previewStyles';
import Icon from '../Icon';
import ListRow from '../ListRow';
import RemoteImage from '../RemoteImage';

/** A row that opens `file` in its viewer. A `storeKey` names a copy on the device. */
export default function FileRow({ file, ...rowProps }) {
  const navigation = useNavigation();
  const isPdf = file.contentType === PDF_TYPE;
  const fileUrl = file.storeKey ?? file.url;
  const thumbnail = isPdf ? (
    <View style={[styles.thumbnail, styles.documentTile]}>
      <Icon name="document-text-outline" size={24} />
    </View>
  ) : (
    <RemoteImage
      fileUrl={fileUrl}
      label="Photo"
      isThumbnail={!file.storeKey}
      style={styles.thumbnail}
    />
  );
  return (
    <ListRow
      leading={thumbnail}
      title={file.name}
      subtitle={formatFileSize(file.size)}
      onPress={() =>
        navigation.navigate(isPdf ? 'PdfViewer' : 'ImageViewer', { fileUrl, title: file.name })
      }
      {...rowProps}
    />
  );
}
