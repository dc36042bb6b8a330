import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useCloseJoinCode, useRenewJoinCode } from '../../api/batches';
import { layout } from '../../styles/layout';
import ActionMenu from '../ActionMenu';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import { confirmAction } from '../confirmAction';
import IconButton from '../IconButton';
import { showSuccessToast } from '../toasts';

export default function JoinCodeCard({ batch }) {
  const renewCode = useRenewJoinCode(batch.id);
  const closeCode = useCloseJoinCode(batch.id);

  async function copyCode() {
    await setStringAsync(batch.joinCode);
    showSuccessToast('Code copied');
  }

  function createCodeAction(label, icon, mutation) {
    const message = `${batch.joinCode} will stop working. Students who have joined stay in the batch.`;
    async function onPress() {
      if (await confirmAction({ title: `${label}?`, message, confirmLabel: label })) {
        mutation.mutate();
      }
    }
    return { label, icon, requiresNetwork: true, onPress };
  }

  if (!batch.joinCode) {
    return (
      <Card tone="cream">
        <AppText>Joining is closed. Only the office can add students.</AppText>
        <Button
          variant="secondary"
          label="Open joining with a new code"
          requiresNetwork
          isLoading={renewCode.isPending}
          onPress={() => renewCode.mutate()}
        />
      </Card>
    );
  }

  return (
    <Card tone="cream" style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="caption">Students join with this code</AppText>
        <AppText variant="display" selectable maxFontSizeMultiplier={1.1}>
          {batch.joinCode}
        </AppText>
      </View>
      <IconButton icon="copy-outline" label="Copy code" onPress={copyCode} />
      <ActionMenu
        title="Join code"
        actions={[
          createCodeAction('Make a new code', 'refresh-outline', renewCode),
          createCodeAction('Close joining', 'lock-closed-outline', closeCode),
        ]}
      />
    </Card>
  );
}
