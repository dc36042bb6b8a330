import LinkChildCard from '../../components/parents/LinkChildCard';
import Screen from '../../components/Screen';

export default function LinkChildScreen({ navigation, route }) {
  return (
    <Screen title="Link a child">
      <LinkChildCard inviteCode={route.params?.inviteCode} onClaimed={() => navigation.goBack()} />
    </Screen>
  );
}
