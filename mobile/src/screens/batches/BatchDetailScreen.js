import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { useBatch } from '../../api/batches';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import { getBatchSections } from '../../navigation/registry';
import { useUser } from '../../stores/authStore';

export default function BatchDetailScreen({ navigation, route }) {
  const { batchId, section: sectionKey } = route.params;
  const user = useUser();
  const batchQuery = useBatch(batchId);
  const batch = hasUsableData(batchQuery) ? batchQuery.data : null;
  const sections = getBatchSections(user.role);
  const activeSection = sections.find(({ key }) => key === sectionKey) ?? sections[0];
  const SectionContent = activeSection.load().default;

  return (
    <Screen
      title={batch?.courseTitle ?? 'Batch'}
      subtitle={batch && joinDetails(batch.name, batch.teacherNames.join(', '))}
      query={batchQuery}
      isScrollable={false}
      headerActions={
        batch &&
        isStaff(user) && (
          <IconButton
            icon="create-outline"
            label="Edit batch"
            isOnDark
            requiresNetwork
            onPress={() => navigation.navigate('BatchForm', { batchId })}
          />
        )
      }
      headerContent={
        batch && (
          <ChipGroup
            isOnDark
            label="Section"
            options={sections.map(({ key, label }) => ({ value: key, label }))}
            value={activeSection.key}
            onChange={(section) => navigation.setParams({ section })}
          />
        )
      }
    >
      {() => <SectionContent batch={batch} />}
    </Screen>
  );
}
