import { useState } from 'react';
import { useBatches } from '../../api/batches';
import Button from '../../components/Button';
import DoubtForm from '../../components/coursework/DoubtForm';
import EmptyState from '../../components/EmptyState';
import PhotoCropper from '../../components/photos/PhotoCropper';
import Screen from '../../components/Screen';
import { useIsHydrated } from '../../stores/createUserStore';
import {
  clearDoubtDraft,
  removeDoubtPhotos,
  saveCroppedPhoto,
  useDoubtDraftStore,
} from '../../stores/doubtDraftStore';

const TITLE = 'Ask a doubt';

export default function DoubtComposerScreen({ navigation }) {
  const batchesQuery = useBatches();
  const batches = batchesQuery.data?.items.filter((batch) => !batch.isArchived) ?? [];
  const { originalPhoto, croppedPhoto } = useDoubtDraftStore();
  const [isRecropping, setIsRecropping] = useState(false);
  if (!useIsHydrated(useDoubtDraftStore)) return null;

  async function handleCropped(photo) {
    await saveCroppedPhoto(photo);
    setIsRecropping(false);
  }

  async function handleSent(doubt) {
    navigation.replace('DoubtThread', { doubtId: doubt.id });
    await clearDoubtDraft();
  }

  if (originalPhoto && (isRecropping || !croppedPhoto)) {
    const handleCancel = isRecropping ? () => setIsRecropping(false) : removeDoubtPhotos;
    return <PhotoCropper photo={originalPhoto} onCropped={handleCropped} onCancel={handleCancel} />;
  }
  if (batches.length > 0) {
    return (
      <DoubtForm
        title={TITLE}
        batches={batches}
        onCrop={() => setIsRecropping(true)}
        onSent={handleSent}
      />
    );
  }
  return (
    <Screen title={TITLE} query={batchesQuery}>
      {() => (
        <EmptyState
          icon="library-outline"
          title="Join a batch first"
          message="Your doubts go to the teachers of your batch."
          action={<Button label="Join a batch" onPress={() => navigation.navigate('JoinBatch')} />}
        />
      )}
    </Screen>
  );
}
