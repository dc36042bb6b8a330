import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSessions } from '../../api/sessions';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SessionRow from './SessionRow';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES = {
  upcoming: { title: 'No classes coming up', message: 'Classes appear here once they are added.' },
  past: { title: 'No past classes', message: 'Finished classes and their recordings appear here.' },
};

export default function SessionsSection({ batch }) {
  const navigation = useNavigation();
  const user = useUser();
  const [period, setPeriod] = useState('upcoming');
  const sessions = useSessions(batch.id, period);
  return (
    <PagedList
      query={sessions}
      header={
        <View style={layout.spreadRow}>
          <ChipGroup
            label="Classes to show"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          {isStaff(user) && (
            <Button
              isCompact
              icon="add"
              label="Add class"
              requiresNetwork
              onPress={() => navigation.navigate('SessionForm', { batchId: batch.id })}
            />
          )}
        </View>
      }
      renderItem={(session) => <SessionRow session={session} />}
      emptyState={<EmptyState icon="videocam-outline" {...EMPTY_STATES[period]} />}
    />
  );
}
