import { IoAdd, IoLibraryOutline } from 'react-icons/io5';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/forms/SearchBox';
import { LocalTime } from '../../components/LocalTime';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/tables/PagedTable';
import { useFilters } from '../../hooks/useFilters';
import { CourseDialog } from './CourseDialog';

function CourseActions({ course }) {
  return (
    <>
      <LinkButton
        variant="text"
        aria-label={`Batches of ${course.title}`}
        to={`/batches?search=${encodeURIComponent(course.title)}`}
      >
        Batches
      </LinkButton>
      <DialogButton
        variant="text"
        aria-label={`Edit ${course.title}`}
        renderDialog={(onClose) => <CourseDialog course={course} onClose={onClose} />}
      >
        Edit
      </DialogButton>
    </>
  );
}

const columns = [
  {
    header: 'Course',
    render: ({ title, description }) => (
      <>
        <strong>{title}</strong>
        <p className="detail">{description}</p>
      </>
    ),
  },
  { header: 'Updated', render: ({ updatedAt }) => <LocalTime time={updatedAt} /> },
  { header: 'Actions', kind: 'actions', render: (course) => <CourseActions course={course} /> },
];

export function CoursesPage() {
  const [{ search }, setFilter] = useFilters();
  return (
    <Page
      title="Courses"
      actions={
        <>
          <DownloadButton path="/courses.csv" params={{ search }} fileName="courses.csv" />
          <DialogButton
            variant="primary"
            icon={IoAdd}
            renderDialog={(onClose) => <CourseDialog onClose={onClose} />}
          >
            New course
          </DialogButton>
        </>
      }
    >
      <Card>
        <SearchBox
          label="Search courses"
          value={search}
          onChange={(value) => setFilter('search', value)}
        />
        <PagedTable
          label="Courses"
          path="/courses"
          params={{ search }}
          columns={columns}
          empty={{
            icon: IoLibraryOutline,
            title: 'No courses here',
            message:
              'A course is what you teach, such as Physics for JEE. It can have many batches.',
          }}
        />
      </Card>
    </Page>
  );
}
