import PrivacyStatement from '../../components/accounts/PrivacyStatement';
import Screen from '../../components/Screen';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <PrivacyStatement />
    </Screen>
  );
}
