import PdfView from '../../components/materials/PdfView';
import Screen from '../../components/Screen';

export default function PdfViewerScreen({ route }) {
  const { fileUrl, title = 'PDF' } = route.params ?? {};
  return (
    <Screen title={title} isScrollable={false} isFullWidth>
      <PdfView fileUrl={fileUrl} />
    </Screen>
  );
}
