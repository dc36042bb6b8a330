import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import MaterialActions from '../../components/materials/MaterialActions';
import NoteView from '../../components/materials/NoteView';
import PdfView from '../../components/materials/PdfView';
import SaveOfflineBar from '../../components/materials/SaveOfflineBar';
import { useViewedMaterial } from '../../components/materials/useViewedMaterial';
import ZoomableImage from '../../components/photos/ZoomableImage';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';

function MaterialContent({ material, isSaved }) {
  // An open PDF may be reading its saved copy, so it reopens when that copy is removed.
  const [wasSaved, setWasSaved] = useState(isSaved);
  if (isSaved && !wasSaved) setWasSaved(true);
  const sourceKey = String(wasSaved && !isSaved);

  const { type, title, fileUrl, files } = material;
  if (type === 'pdf') return <PdfView key={sourceKey} fileUrl={fileUrl} size={files[0].size} />;
  if (type === 'image') return <ZoomableImage fileUrl={fileUrl} label={title} />;
  return <NoteView material={material} />;
}

export default function MaterialViewerScreen({ route }) {
  const user = useUser();
  const { query, material, entry } = useViewedMaterial(route.params.materialId);
  if (!material) return <Screen title="Material" query={query} />;
  return (
    <Screen
      title={material.title}
      subtitle={joinDetails(material.courseTitle, material.chapter)}
      isScrollable={false}
      headerActions={isStaff(user) && <MaterialActions material={material} isInViewer />}
    >
      <SaveOfflineBar material={material} entry={entry} />
      <MaterialContent material={material} isSaved={Boolean(entry)} />
    </Screen>
  );
}
