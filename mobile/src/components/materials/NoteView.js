import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';
import styles from '../../styles/materials/noteStyles';
import Card from '../Card';
import PhotoPreview from '../photos/PhotoPreview';
import { useRefreshControl } from '../useRefreshControl';
import NoteText from './NoteText';

function renderPicture({ url, width, height }) {
  const size = { maxWidth: width, aspectRatio: width / height };
  return <PhotoPreview key={url} fileUrl={url} label="Picture" style={[styles.picture, size]} />;
}

/** A note's `fileUrl`, the photo of a published doubt, goes above its text. */
export default function NoteView({ material: { body, formulae, files, fileUrl } }) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={useRefreshControl()}
      contentContainerStyle={[layout.column, styles.page]}
    >
      <Card>
        {files.filter(({ url }) => url === fileUrl).map(renderPicture)}
        <NoteText body={body} formulae={formulae} />
        {files.filter(({ url }) => url !== fileUrl).map(renderPicture)}
      </Card>
    </ScrollView>
  );
}
