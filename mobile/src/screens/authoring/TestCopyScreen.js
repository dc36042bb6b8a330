import { useState } from 'react';
import { useCopyTest } from '../../api/authoring';
import { useBatches } from '../../api/batches';
import { useIsOnline } from '../../api/hooks';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';

export default function TestCopyScreen({ navigation, route }) {
  const [search, setSearch] = useState('');
  const batches = useBatches({ search });
  const copy = useCopyTest(route.params.testId);
  const isOnline = useIsOnline();

  function copyToBatch(batchId) {
    const openCopy = (test) => navigation.replace('TestEditor', { testId: test.id });
    copy.mutate(batchId, { onSuccess: openCopy });
  }

  return (
    <Screen title="Copy to a batch" isScrollable={false}>
      <PagedList
        query={batches}
        header={
          <>
            <AppText>The saved test is copied as a draft, for you to schedule and publish.</AppText>
            <SearchField label="Search batches" onSearch={setSearch} />
          </>
        }
        renderItem={(batch) => (
          <ListRow
            icon="library-outline"
            title={batch.courseTitle}
            subtitle={batch.name}
            isDisabled={copy.isPending || !isOnline}
            onPress={() => copyToBatch(batch.id)}
          />
        )}
        emptyState={
          <EmptyState icon="search-outline" title="No batch found" message="Try another name." />
        }
      />
    </Screen>
  );
}
