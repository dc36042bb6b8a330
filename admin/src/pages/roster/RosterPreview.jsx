import { formatCount } from '@frontbench/rules/text';
import { useRosterPreview } from '../../api/roster';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { NewBatchDialog } from '../batches/NewBatchDialog';
import { RosterReport } from './RosterReport';

const MAX_BATCH_NOTICES = 3;

function describePreview({ hasChanges, counts }) {
  const refusals = `${formatCount(counts.refused, 'refused row')} will be skipped. Correct the file and import it again at any time.`;
  if (counts.refused > 0) return refusals;
  return hasChanges ? 'Every row can be imported.' : 'Everything in this file is already here.';
}

function UnknownBatchNotice({ name }) {
  const createButton = (
    <DialogButton
      variant="text"
      renderDialog={(onClose) => <NewBatchDialog name={name} onClose={onClose} />}
    >
      Create this batch
    </DialogButton>
  );
  return <Notice action={createButton}>There is no batch called “{name}” yet.</Notice>;
}

export function RosterPreview({ file, rosterImport }) {
  return (
    <QueryState query={useRosterPreview(file)}>
      {(report) => (
        <>
          <Card
            title={report.hasChanges ? 'Preview: nothing is saved yet' : 'Nothing to import'}
            subtitle={describePreview(report)}
            actions={
              report.hasChanges && (
                <Button
                  variant="primary"
                  isBusy={rosterImport.isPending}
                  onClick={() => rosterImport.mutate(file)}
                >
                  Import {formatCount(report.counts.created + report.counts.matched, 'row')}
                </Button>
              )
            }
          />
          {rosterImport.error && <Notice tone="danger">{rosterImport.error.message}</Notice>}
          {report.unknownBatchNames.slice(0, MAX_BATCH_NOTICES).map((name) => (
            <UnknownBatchNotice key={name} name={name} />
          ))}
          {report.unknownLabels.length > 0 && (
            <Notice>These columns are ignored: {report.unknownLabels.join(', ')}.</Notice>
          )}
          {report.skippedSheetNames.length > 0 && (
            <Notice>
              These sheets have no Name column and are ignored:{' '}
              {report.skippedSheetNames.join(', ')}.
            </Notice>
          )}
          <RosterReport report={report} />
        </>
      )}
    </QueryState>
  );
}
