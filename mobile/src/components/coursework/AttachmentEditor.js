import { MAX_ASSIGNMENT_FILES } from '@frontbench/rules/assignments';
import { getUploadLimits, MEGABYTE, UPLOAD_TYPES } from '@frontbench/rules/files';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import SourceTiles from '../files/SourceTiles';
import UploadList from '../files/UploadList';
import { chooseDocuments } from '../files/chooseDocuments';
import { usePhotoPicker } from '../photos/usePhotoPicker';

/** Adds, previews, reorders and removes the items of `uploads` (from useUploads). */
export default function AttachmentEditor({ uploads, recoveryTarget, isSubmitting }) {
  const { maxBytes } = getUploadLimits(useUser());
  const isFull = uploads.remainingCount === 0;
  const picker = usePhotoPicker({
    allowsMultiple: true,
    maxCount: uploads.remainingCount,
    maxGalleryBytes: maxBytes,
    recoveryTarget,
    onPicked: uploads.addFiles,
    onProblems: uploads.addProblems,
  });
  const { setIsPreparing } = uploads;
  useEffect(() => {
    setIsPreparing(picker.isPreparing);
    return () => setIsPreparing(false);
  }, [picker.isPreparing, setIsPreparing]);

  async function addDocuments() {
    await uploads.addFiles(await chooseDocuments({ types: UPLOAD_TYPES, allowsMultiple: true }));
  }

  return (
    <View style={layout.stack}>
      <UploadList uploads={uploads} />
      <SourceTiles
        picker={picker}
        isDisabled={isSubmitting || isFull}
        extraSources={[{ label: 'Files', icon: 'document-outline', onPress: addDocuments }]}
      />
      <AppText variant="caption">
        Up to {MAX_ASSIGNMENT_FILES} photos or PDFs, {maxBytes / MEGABYTE} MB each.
        {isFull && ' Remove one to add another.'}
      </AppText>
    </View>
  );
}
