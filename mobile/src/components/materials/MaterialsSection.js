import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import RowGroup from '../RowGroup';
import SearchField from '../SearchField';
import Section from '../Section';
import AddMaterialButton from './AddMaterialButton';
import MaterialRow from './MaterialRow';
import { UNFILTERED, useChapterGroups } from './useChapterGroups';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];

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
