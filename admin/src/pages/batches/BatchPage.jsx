import { batchChangesSchema } from '@frontbench/rules/batches';
import { joinDetails } from '@frontbench/rules/text';
import { useParams } from 'react-router';
import { archiveBatch, renameBatch, restoreBatch } from '../../api/batches';
import { useApiQuery } from '../../api/hooks';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { LocalTime } from '../../components/LocalTime';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { BatchClassesCard } from './BatchClassesCard';
import { BatchStudentsCard } from './BatchStudentsCard';
import { BatchTeachersCard } from './BatchTeachersCard';
import { BatchTrendChart } from './BatchTrendChart';

function RenameDialog({ batch, onClose }) {
  return (
    <FormDialog
      title="Rename batch"
      schema={batchChangesSchema}
      defaultValues={{ name: batch.name }}
      save={(values) => renameBatch(batch.id, values)}
      successMessage="Batch renamed"
      onClose={onClose}
    >
      <TextField name="name" label="Batch name" />
    </FormDialog>
  );
}

function buildArchiveConfirmation({ id, name, isArchived }) {
  if (isArchived) {
    return {
      title: `Restore ${name}?`,
      message: 'Its join code, timetable and fee plans will apply again.',
      confirmLabel: 'Restore batch',
      isDestructive: false,
      action: () => restoreBatch(id),
      successMessage: 'Batch restored',
    };
  }
  return {
    title: `Archive ${name}?`,
    message:
      'Nobody can join, its classes leave the timetable and no new invoices are raised. Students keep their marks, material and recordings.',
    confirmLabel: 'Archive batch',
    action: () => archiveBatch(id),
    successMessage: 'Batch archived',
  };
}

function BatchActions({ batch }) {
  return (
    <>
      <DialogButton renderDialog={(onClose) => <RenameDialog batch={batch} onClose={onClose} />}>
        Rename
      </DialogButton>
      <ConfirmButton confirmation={buildArchiveConfirmation(batch)}>
        {batch.isArchived ? 'Restore' : 'Archive'}
      </ConfirmButton>
    </>
  );
}

function BatchCards({ batch }) {
  return (
    <>
      {batch.isArchived && (
        <Notice>
          This batch was archived on <LocalTime time={batch.archivedAt} />.
        </Notice>
      )}
      <div className="card-grid">
        <BatchTeachersCard batch={batch} />
        {!batch.isArchived && <BatchClassesCard batch={batch} />}
      </div>
      <BatchStudentsCard batch={batch} />
      <Card title="Attendance and scores" subtitle="Week by week">
        <BatchTrendChart batch={batch} />
      </Card>
    </>
  );
}

function formatSubtitle({ courseTitle, isArchived, joinCode }) {
  return joinDetails(courseTitle, !isArchived && joinCode && `Join code ${joinCode}`);
}

export function BatchPage() {
  const { batchId } = useParams();
  const query = useApiQuery(`/batches/${encodeURIComponent(batchId)}`);
  const batch = query.data;
  return (
    <Page
      title={batch?.name ?? 'Batch'}
      subtitle={batch && formatSubtitle(batch)}
      parent={{ to: '/batches', label: 'Batches' }}
      actions={batch && <BatchActions batch={batch} />}
    >
      <QueryState query={query}>{() => <BatchCards batch={batch} />}</QueryState>
    </Page>
  );
}
