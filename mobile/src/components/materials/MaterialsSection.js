import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../api/hooks';
import { useMaterials } from '../../api/materials';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import ActionSheet from '../ActionSheet';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import RowGroup from '../RowGroup';
import SearchField from '../SearchField';
import Section from '../Section';
import MaterialRow from './MaterialRow';
import { MATERIAL_TYPES } from './materialTypes';

const UNFILTERED = { search: '', filter: 'all' };
const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];

function AddMaterialButton({ batchId }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = Object.entries(MATERIAL_TYPES).map(([type, { label, icon }]) => ({
    label,
    icon,
    onPress: () => navigation.navigate('MaterialForm', { batchId, type }),
  }));
  return (
    <>
      <Button
        isCompact
        icon="add"
        label="Add"
        accessibilityLabel="Add material"
        requiresNetwork
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title="Add material"
          actions={actions}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function describeEmptyList({ search, filter }, canEdit) {
  if (search) return { title: 'Nothing found', message: 'Try another word, or a chapter’s name.' };
  if (filter === 'unread') {
    return { title: 'You are up to date', message: 'New and updated material appears here.' };
  }
  const message = canEdit
    ? 'Add a PDF, an image or a note for this batch.'
    : 'PDFs, images and notes from your teachers appear here.';
  return { title: 'No material yet', message };
}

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
    if (groups.at(-1)?.chapter !== chapter)
      groups.push({ id: material.id, chapter, materials: [] });
    groups.at(-1).materials.push(material);
  }
  return groups;
}

/** A query whose items are chapters. Offline, `filters` apply to the cached, unfiltered list. */
function useChapterGroups(batchId, filters) {
  const isOnline = useIsOnline();
  const query = useMaterials(batchId, isOnline ? filters : UNFILTERED);
  const materials = query.data?.items.filter((item) => isOnline || matchesFilters(item, filters));
  return { ...query, data: materials && { items: groupByChapter(materials) } };
}

function renderChapter({ chapter, materials }) {
  return (
    <Section title={chapter || 'General'}>
      <RowGroup>
        {materials.map((material) => (
          <MaterialRow key={material.id} material={material} />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MaterialsSection({ batch }) {
  const navigation = useNavigation();
  const canEdit = isStaff(useUser());
  const [search, setSearch] = useState(UNFILTERED.search);
  const [filter, setFilter] = useState(UNFILTERED.filter);
  return (
    <PagedList
      query={useChapterGroups(batch.id, { search, filter })}
      isGrouped={false}
      header={
        <>
          <View style={layout.row}>
            <View style={layout.fill}>
              <SearchField label="Search material" onSearch={setSearch} />
            </View>
            {canEdit && <AddMaterialButton batchId={batch.id} />}
          </View>
          {!canEdit && (
            <View style={layout.spreadRow}>
              <ChipGroup
                label="Material to show"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
              />
              <Button
                variant="text"
                isCompact
                icon="download-outline"
                label="Downloads"
                onPress={() => navigation.navigate('Downloads')}
              />
            </View>
          )}
        </>
      }
      renderItem={renderChapter}
      emptyState={
        <EmptyState icon="library-outline" {...describeEmptyList({ search, filter }, canEdit)} />
      }
    />
  );
}
