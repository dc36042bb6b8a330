import EmptyState from '../../components/EmptyState';
import ZoomableImage from '../../components/photos/ZoomableImage';
import Screen from '../../components/Screen';

// `fileUrl` can come from a link and is requested with the token, so it must not name a host.
const VIEWABLE_PATH_PATTERN = /^\/(files|uploads)\/[\w.-]+$/;

export default function ImageViewerScreen({ route }) {
  const { fileUrl, title = 'Photo' } = route.params ?? {};
  return (
    <Screen title={title} backIcon="close" isScrollable={false} isFullWidth>
      {VIEWABLE_PATH_PATTERN.test(fileUrl) ? (
        <ZoomableImage fileUrl={fileUrl} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title="Not available"
          message="This link has no photo."
        />
      )}
    </Screen>
  );
}
