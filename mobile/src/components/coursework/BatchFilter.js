import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useBatches } from '../../api/batches';
import overlayStyles from '../../styles/components/overlayStyles';
import { layout } from '../../styles/layout';
import Button from '../Button';
import Dialog from '../Dialog';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import SearchField from '../SearchField';

function BatchDialog({ onSelect, onDismiss }) {
  const [search, setSearch] = useState('');
  const batchesQuery = useBatches({ search });
  return (
    <Dialog
      title="Show doubts from"
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      <SearchField label="Search batches" onSearch={setSearch} />
      <View style={overlayStyles.menuRows}>
        <ListRow icon="albums-outline" title="Every batch" onPress={() => onSelect(null)} />
        <QueryState query={batchesQuery}>
          {({ items }) =>
            items.map((batch) => (
              <ListRow
                key={batch.id}
                icon="library-outline"
                title={batch.courseTitle}
                subtitle={batch.name}
                onPress={() => onSelect(batch)}
              />
            ))
          }
        </QueryState>
      </View>
    </Dialog>
  );
}

/** Chooses one of the user's batches, or null for all of them. */
export default function BatchFilter({ batch, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedBatch) {
    setIsOpen(false);
    onChange(selectedBatch);
  }

  return (
    <View style={layout.row}>
      <Button
        variant="secondary"
        isCompact
        icon="filter"
        label={batch ? joinDetails(batch.courseTitle, batch.name) : 'All batches'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BatchDialog onSelect={handleSelect} onDismiss={() => setIsOpen(false)} />}
    </View>
  );
}
