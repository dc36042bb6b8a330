import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useTests } from '../../api/exams';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import TestRow from './TestRow';

const PERIOD_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'finished', label: 'Finished' },
];

const EMPTY_STATES = {
  current: { title: 'No tests coming up', message: 'Open and upcoming tests appear here.' },
  finished: { title: 'No finished tests', message: 'A test moves here when it closes.' },
};

export default function TestsSection({ batch }) {
  const navigation = useNavigation();
  const canAdd = isStaff(useUser());
  const [period, setPeriod] = useState('current');
  return (
    <PagedList
      query={useTests(batch.id, period)}
      header={
        <View style={layout.spreadRow}>
          <ChipGroup
            label="Tests to show"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          {canAdd && (
            <Button
              isCompact
              icon="add"
              label="Add test"
              requiresNetwork
              onPress={() => navigation.navigate('TestEditor', { batchId: batch.id })}
            />
          )}
        </View>
      }
      renderItem={(test) => <TestRow test={test} />}
      emptyState={<EmptyState icon="timer-outline" {...EMPTY_STATES[period]} />}
    />
  );
}
