import { useNavigation } from '@react-navigation/native';
import styles from '../../styles/photos/previewStyles';
import ListRow from '../ListRow';
import RemoteImage from '../RemoteImage';

export default function DoubtRow({ doubt, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <RemoteImage
          fileUrl={doubt.imageUrl}
          label="Question"
          isThumbnail
          style={styles.thumbnail}
        />
      }
      title={doubt.note ?? 'Photo of a question'}
      onPress={() => navigation.navigate('DoubtThread', { doubtId: doubt.id })}
      {...rowProps}
    />
  );
}
