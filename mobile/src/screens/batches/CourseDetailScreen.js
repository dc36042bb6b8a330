import { MAX_PAGE_SIZE } from '@frontbench/rules/fields';
import { isStaff } from '@frontbench/rules/roles';
import { useBatches } from '../../api/batches';
import { useCourse } from '../../api/courses';
import AppText from '../../components/AppText';
import BatchRow from '../../components/batches/BatchRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';

const getJoinLabel = (course) => (course.hasOwnBatch ? 'Join another batch' : 'Join with a code');

function CourseBatches({ courseId }) {
  const batches = useBatches({ courseId, limit: MAX_PAGE_SIZE });
  return (
    <Section title="Your batches">
      <QueryState query={batches}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText variant="caption">You have no batch in this course yet.</AppText>
          ) : (
            <RowGroup>
              {items.map((batch) => (
                <BatchRow key={batch.id} batch={batch} showsCourse={false} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Section>
  );
}

export default function CourseDetailScreen({ navigation, route }) {
  const { courseId } = route.params;
  const canCreateBatch = isStaff(useUser());
  const courseQuery = useCourse(courseId);
  const { formatDate } = useDateFormat();
  return (
    <Screen
      title={courseQuery.data?.title ?? 'Course'}
      query={courseQuery}
      headerActions={
        courseQuery.data?.canEdit && (
          <IconButton
            icon="create-outline"
            label="Edit course"
            isOnDark
            requiresNetwork
            onPress={() => navigation.navigate('CourseForm', { courseId })}
          />
        )
      }
    >
      {(course) => (
        <>
          <Card tone="cream">
            {course.description !== '' && <AppText selectable>{course.description}</AppText>}
            <AppText variant="caption">Updated {formatDate(course.updatedAt)}</AppText>
            <Button
              variant={course.hasOwnBatch ? 'secondary' : 'primary'}
              label={canCreateBatch ? 'New batch' : getJoinLabel(course)}
              requiresNetwork
              onPress={() =>
                canCreateBatch
                  ? navigation.navigate('BatchForm', { courseId })
                  : navigation.navigate('JoinBatch')
              }
            />
          </Card>
          <CourseBatches courseId={courseId} />
        </>
      )}
    </Screen>
  );
}
