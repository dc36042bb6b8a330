import { ANNOUNCEMENT_KIND_LABELS } from '@frontbench/rules/announcements';
import { IoAdd, IoMegaphoneOutline } from 'react-icons/io5';
import { deleteAnnouncement } from '../../api/announcements';
import { Badge } from '../../components/Badge';
import { BatchLink } from '../../components/BatchLink';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { DownloadButton } from '../../components/DownloadButton';
import { LocalTime } from '../../components/LocalTime';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/tables/PagedTable';
import { AnnouncementDialog } from './AnnouncementDialog';

function AnnouncementActions({ announcement }) {
  const deletion = {
    title: `Delete “${announcement.title}”?`,
    message: 'It disappears from the app. E-mails that were already sent stay sent.',
    confirmLabel: 'Delete announcement',
    action: () => deleteAnnouncement(announcement.id),
    successMessage: 'Announcement deleted',
  };
  return (
    <>
      <DialogButton
        variant="text"
        aria-label={`Edit ${announcement.title}`}
        renderDialog={(onClose) => (
          <AnnouncementDialog announcement={announcement} onClose={onClose} />
        )}
      >
        Edit
      </DialogButton>
      <ConfirmButton
        variant="text-danger"
        aria-label={`Delete ${announcement.title}`}
        confirmation={deletion}
      >
        Delete
      </ConfirmButton>
    </>
  );
}

const columns = [
  {
    header: 'Announcement',
    render: ({ title, body, kind }) => (
      <>
        <strong>{title}</strong> <Badge>{ANNOUNCEMENT_KIND_LABELS[kind]}</Badge>
        <p className="detail multiline">{body}</p>
      </>
    ),
  },
  {
    header: 'To',
    render: ({ batchId, batchName, courseTitle }) =>
      batchId ? <BatchLink id={batchId} name={batchName} courseTitle={courseTitle} /> : 'Everyone',
  },
  {
    header: 'Sent',
    render: ({ createdAt, authorName }) => (
      <>
        <LocalTime time={createdAt} />
        <div className="detail">{authorName}</div>
      </>
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (announcement) => <AnnouncementActions announcement={announcement} />,
  },
];

export function AnnouncementsPage() {
  return (
    <Page
      title="Announcements"
      actions={
        <>
          <DownloadButton path="/announcements.csv" fileName="announcements.csv" />
          <DialogButton
            variant="primary"
            icon={IoAdd}
            renderDialog={(onClose) => <AnnouncementDialog onClose={onClose} />}
          >
            New announcement
          </DialogButton>
        </>
      }
    >
      <Card>
        <PagedTable
          label="Announcements"
          path="/announcements"
          columns={columns}
          empty={{
            icon: IoMegaphoneOutline,
            title: 'No announcements yet',
            message: 'Tell everyone about exam dates, special classes, events and holidays.',
          }}
        />
      </Card>
    </Page>
  );
}
