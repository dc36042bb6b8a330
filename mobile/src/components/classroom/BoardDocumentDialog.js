import { parseFileId } from '@frontbench/rules/files';
import { View } from 'react-native';
import { useBatchPdfs, useFileLink } from '../../api/classroom';
import overlayStyles from '../../styles/components/overlayStyles';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import ListRow from '../ListRow';
import QueryState from '../QueryState';

/** Chooses what the board is drawn over: nothing, or a PDF from the batch's material. */
export default function BoardDocumentDialog({ batchId, room, onDismiss }) {
  const pdfsQuery = useBatchPdfs(batchId);
  const fileLink = useFileLink();

  function openDocument(link) {
    room.postMessage({ type: 'openDocument', ...link });
    onDismiss();
  }

  return (
    <Dialog
      title="Draw over a PDF"
      onDismiss={onDismiss}
      actions={
        <>
          {room.hasDocument && (
            <Button
              variant="text"
              label="Blank board"
              onPress={() => openDocument({ fileId: null, url: null })}
            />
          )}
          <Button variant="text" label="Close" onPress={onDismiss} />
        </>
      }
    >
      <QueryState query={pdfsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText>This batch has no PDFs yet. Add one to its material first.</AppText>
          ) : (
            <View style={overlayStyles.menuRows}>
              {items.map((material) => (
                <ListRow
                  key={material.id}
                  icon="document-text-outline"
                  title={material.title}
                  isDisabled={fileLink.isPending}
                  onPress={() =>
                    fileLink.mutate(parseFileId(material.fileUrl), { onSuccess: openDocument })
                  }
                />
              ))}
            </View>
          )
        }
      </QueryState>
      {pdfsQuery.hasNextPage && (
        <Button variant="text" label="Show more" onPress={() => pdfsQuery.fetchNextPage()} />
      )}
    </Dialog>
  );
}
