import { useDevices, useSignOutDevice } from '../../api/profile';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import { confirmAction } from '../../components/confirmAction';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { colors } from '../../styles/theme';

function DeviceRow({ device }) {
  const { formatDate, formatDay } = useDateFormat();
  const signOutDevice = useSignOutDevice();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: `Sign out ${device.name}?`,
      message: 'It loses access at once, even during a class or a test.',
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(device.id);
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={device.name}
      subtitle={`Signed in ${formatDate(device.createdAt)}\nLast used: ${formatDay(device.lastUsedAt)}`}
      trailing={device.isCurrent && <Badge tone="success" label="This device" />}
      action={
        !device.isCurrent && (
          <Button
            variant="dangerText"
            isCompact
            label="Sign out"
            accessibilityLabel={`Sign out ${device.name}`}
            requiresNetwork
            isLoading={signOutDevice.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

export default function DevicesScreen() {
  return (
    <Screen title="Signed-in devices" isScrollable={false}>
      <PagedList
        query={useDevices()}
        header={
          <AppText color={colors.inkMuted}>
            Sign out any device that you have lost or do not recognise.
          </AppText>
        }
        renderItem={(device) => <DeviceRow device={device} />}
      />
    </Screen>
  );
}
