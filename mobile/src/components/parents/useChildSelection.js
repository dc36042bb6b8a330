import { useRoute } from '@react-navigation/native';
import { useParentLinks } from '../../api/parents';

/** A parent's links. The route's `studentId` selects an active one; the default is the first. */
export function useChildSelection() {
  const { params } = useRoute();
  const linksQuery = useParentLinks();
  const links = linksQuery.data?.items ?? [];
  const activeLinks = links
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.studentName.localeCompare(second.studentName));
  const selectedLink =
    activeLinks.find(({ studentId }) => studentId === params?.studentId) ?? activeLinks[0];
  return { linksQuery, links, activeLinks, selectedLink };
}
