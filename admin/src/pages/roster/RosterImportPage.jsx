import { useState } from 'react';
import { toast } from 'sonner';
import { useApiMutation } from '../../api/hooks';
import { importRoster } from '../../api/roster';
import { DownloadButton } from '../../components/DownloadButton';
import { FileButton } from '../../components/FileButton';
import { Page } from '../../components/Page';
import '../../css/roster.css';
import { ImportedNotice } from './ImportedNotice';
import { ROSTER_FILE_TYPES, RosterDropZone } from './RosterDropZone';
import { RosterGuide } from './RosterGuide';
import { RosterPreview } from './RosterPreview';
import { RosterReport } from './RosterReport';

export function RosterImportPage() {
  const [file, setFile] = useState(null);
  const rosterImport = useApiMutation(importRoster, { showsErrorToast: false });

  // A copy in memory keeps the import equal to its preview, even if the file is edited meanwhile.
  async function selectFile(chosenFile) {
    try {
      setFile(new File([await chosenFile.arrayBuffer()], chosenFile.name));
      rosterImport.reset();
    } catch {
      toast.error('This file could not be read. Choose it again.');
    }
  }

  return (
    <Page
      title="Roster import"
      subtitle={file?.name ?? 'Add students, their batches and their parents from a spreadsheet.'}
      actions={
        <>
          <DownloadButton path="/roster/template.csv" fileName="roster-template.csv">
            Template
          </DownloadButton>
          {file && (
            <FileButton
              label="Choose another file"
              accept={ROSTER_FILE_TYPES}
              onSelect={selectFile}
            />
          )}
        </>
      }
    >
      {!file && (
        <>
          <RosterDropZone onSelect={selectFile} />
          <RosterGuide />
        </>
      )}
      {file && !rosterImport.isSuccess && <RosterPreview file={file} rosterImport={rosterImport} />}
      {rosterImport.isSuccess && (
        <>
          <ImportedNotice />
          <RosterReport report={rosterImport.data} />
        </>
      )}
    </Page>
  );
}
