import { formatDayAndTime } from '@frontbench/rules/dates';
import { newSessionSchema } from '@frontbench/rules/sessions';
import { useState } from 'react';
import { IoAdd, IoVideocamOutline } from 'react-icons/io5';
import { v4 as generateId } from 'uuid';
import { scheduleSession } from '../../api/batches';
import { AppLink } from '../../components/AppLink';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { TextField } from '../../components/forms/TextField';
import { LocalTime } from '../../components/LocalTime';
import { PagedTable } from '../../components/tables/PagedTable';

const PAGE_SIZE = 3;

function SessionTime({ session }) {
  if (session.status === 'live') return <Badge tone="danger">Live now</Badge>;
  if (session.cancelledAt) return <Badge>Cancelled</Badge>;
  return <LocalTime time={session.startAt} format={formatDayAndTime} />;
}

const columns = [
  {
    header: 'Topic',
    render: ({ id, title }) => <AppLink path={`sessions/${id}`}>{title}</AppLink>,
  },
  { header: 'When', render: (session) => <SessionTime session={session} /> },
];

function NewSessionDialog({ batch, onClose }) {
  const [id] = useState(generateId);
  return (
    <FormDialog
      title="Schedule a class"
      description={
        <>
          To repeat, change or cancel a class,{' '}
          <AppLink path={`batches/${batch.id}`}>open this batch in the app</AppLink>. Your password
          works there too.
        </>
      }
      schema={newSessionSchema}
      defaultValues={{ id, title: '', startAt: '', durationMin: 60 }}
      save={(values) => scheduleSession(batch.id, values)}
      submitLabel="Schedule"
      successMessage="Class scheduled"
      onClose={onClose}
    >
      <TextField name="title" label="Topic" />
      <DateTimeField name="startAt" label="Starts" />
      <TextField name="durationMin" label="Length in minutes" type="number" />
    </FormDialog>
  );
}

export function BatchClassesCard({ batch }) {
  return (
    <Card
      title="Next classes"
      actions={
        <DialogButton
          variant="text"
          icon={IoAdd}
          renderDialog={(onClose) => <NewSessionDialog batch={batch} onClose={onClose} />}
        >
          Schedule a class
        </DialogButton>
      }
    >
      <PagedTable
        label="Next classes"
        path={`/batches/${batch.id}/sessions`}
        params={{ period: 'upcoming', limit: PAGE_SIZE }}
        columns={columns}
        empty={{ icon: IoVideocamOutline, title: 'Nothing is scheduled' }}
      />
    </Card>
  );
}
