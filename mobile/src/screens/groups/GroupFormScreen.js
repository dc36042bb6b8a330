import { groupSchema } from '@frontbench/rules/groups';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useBatchStudents } from '../../api/batches';
import { useGroup, useSaveGroup } from '../../api/groups';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import FieldFrame from '../../components/forms/FieldFrame';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/forms/RecordLoader';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import Touchable from '../../components/Touchable';
import listStyles from '../../styles/components/listStyles';
import { layout } from '../../styles/layout';

function StudentCheckbox({ student, isChecked, onToggle }) {
  return (
    <View style={listStyles.rowContainer}>
      <Touchable role="checkbox" aria-checked={isChecked} style={listStyles.row} onPress={onToggle}>
        <Avatar name={student.name} photoUrl={student.photoUrl} />
        <View style={layout.fill}>
          <AppText variant="strong">{student.name}</AppText>
        </View>
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={24} />
      </Touchable>
    </View>
  );
}

function GroupForm({ navigation, title, batchId, group }) {
  const [search, setSearch] = useState('');
  const form = useSchemaForm({
    schema: groupSchema,
    defaultValues: { name: group?.name ?? '', studentIds: group?.studentIds ?? [] },
    mutation: useSaveGroup(batchId, group?.id),
    onSaved: () => navigation.goBack(),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'studentIds' });
  const studentIds = field.value;

  function renderStudent(student) {
    const isChecked = studentIds.includes(student.id);
    const toggleStudent = () =>
      field.onChange(
        isChecked ? studentIds.filter((id) => id !== student.id) : [...studentIds, student.id],
      );
    return <StudentCheckbox student={student} isChecked={isChecked} onToggle={toggleStudent} />;
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save group" isScrollable={false}>
      <PagedList
        query={useBatchStudents(batchId, search)}
        header={
          <>
            <TextField form={form} name="name" label="Group name" placeholder="Team Raman" />
            <FieldFrame
              label={`Students · ${studentIds.length} chosen`}
              errorMessage={fieldState.error?.message}
            >
              <SearchField label="Search students" onSearch={setSearch} />
            </FieldFrame>
          </>
        }
        renderItem={renderStudent}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No students found"
            message="Only students who have joined this batch can be in its groups."
          />
        }
      />
    </FormScreen>
  );
}

export default function GroupFormScreen({ navigation, route }) {
  const { batchId, groupId } = route.params;
  const title = groupId ? 'Edit group' : 'New group';
  return (
    <RecordLoader title={title} query={useGroup(groupId)}>
      {(group) => (
        <GroupForm navigation={navigation} title={title} batchId={batchId} group={group} />
      )}
    </RecordLoader>
  );
}
