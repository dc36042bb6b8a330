import { useIsOnline } from '../../api/hooks';
import { useMaterials } from '../../api/materials';

export const UNFILTERED = { search: '', filter: 'all' };

function matchesFilters({ title, chapter, unreadMark }, { search, filter }) {
  const text = `${title} ${chapter}`.toLowerCase();
  const words = search.toLowerCase().split(/\s+/);
  return words.every((word) => text.includes(word)) && (filter === 'all' || unreadMark);
}

/** `materials` are sorted by chapter. */
function groupByChapter(materials) {
  const groups = [];
  for (const material of materials) {
    const { chapter } = material;
    if (groups.at(-1)?.chapter !== chapter) {
      groups.push({ id: material.id, chapter, materials: [] });
    }
    groups.at(-1).materials.push(material);
  }
  return groups;
}

/** A query whose items are chapters. Offline, `filters` apply to the cached, unfiltered list. */
export function useChapterGroups(batchId, filters) {
  const isOnline = useIsOnline();
  const query = useMaterials(batchId, isOnline ? filters : UNFILTERED);
  const materials = query.data?.items.filter((item) => isOnline || matchesFilters(item, filters));
  return { ...query, data: materials && { items: groupByChapter(materials) } };
}
