import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import InvoiceList from '../../components/fees/InvoiceList';
import ChildSwitcher from '../../components/parents/ChildSwitcher';
import { useChildSelection } from '../../components/parents/useChildSelection';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';

function ChildFeesScreen({ navigation }) {
  const selection = useChildSelection();
  const studentId = selection.selectedLink?.studentId;

  function renderContent() {
    if (studentId) return <InvoiceList key={studentId} studentId={studentId} />;
    return (
      <EmptyState
        icon="people-outline"
        title="No child linked yet"
        message="Once your child approves the link, their fees appear here."
        action={<Button label="Link a child" onPress={() => navigation.navigate('LinkChild')} />}
      />
    );
  }

  return (
    <Screen
      title="Fees"
      isScrollable={!studentId}
      query={selection.linksQuery}
      headerContent={studentId && <ChildSwitcher selection={selection} />}
    >
      {renderContent}
    </Screen>
  );
}

export default function FeesScreen({ navigation }) {
  const user = useUser();
  if (user.role === 'parent') return <ChildFeesScreen navigation={navigation} />;
  return (
    <Screen title="Fees" isScrollable={false}>
      <InvoiceList studentId={user.id} />
    </Screen>
  );
}
