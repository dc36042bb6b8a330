import { MAX_ROSTER_ROWS } from '@frontbench/rules/office';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { EmptyState } from '../../components/EmptyState';
import { FileButton } from '../../components/FileButton';

export const ROSTER_FILE_TYPES = '.csv,.xlsx,.txt,.tsv';

export function RosterDropZone({ onSelect }) {
  function handleDrop(event) {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) onSelect(file);
  }

  return (
    <div className="drop-zone" onDragOver={(event) => event.preventDefault()} onDrop={handleDrop}>
      <EmptyState
        icon={IoCloudUploadOutline}
        title="Drop a CSV or .xlsx file here"
        message={`Up to ${MAX_ROSTER_ROWS.toLocaleString('en')} rows. You see what will happen before anything is saved.`}
        action={
          <FileButton
            variant="primary"
            label="Choose a file"
            accept={ROSTER_FILE_TYPES}
            onSelect={onSelect}
          />
        }
      />
    </div>
  );
}
