import { isStaff } from '@frontbench/rules/roles';
import { useCourses } from '../../api/courses';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';

export default function CoursesScreen({ navigation }) {
  const canCreate = isStaff(useUser());
  const courses = useCourses();
  return (
    <Screen
      title="Courses"
      isScrollable={false}
      headerActions={
        canCreate && (
          <IconButton
            icon="add"
            label="New course"
            isOnDark
            requiresNetwork
            onPress={() => navigation.navigate('CourseForm')}
          />
        )
      }
    >
      <PagedList
        query={courses}
        renderItem={(course) => (
          <ListRow
            icon="book-outline"
            title={course.title}
            trailing={!canCreate && course.hasOwnBatch && <Badge label="Joined" tone="success" />}
            onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          >
            {/* A subtitle is shown whole with large text, and a description can fill screens. */}
            {course.description !== '' && (
              <AppText variant="caption" numberOfLines={3}>
                {course.description}
              </AppText>
            )}
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon="book-outline"
            title="No courses yet"
            message={
              canCreate ? 'Tap + to create the first one.' : 'We will tell you when one is added.'
            }
          />
        }
      />
    </Screen>
  );
}
