import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCloseDoubt } from '../../api/doubts';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import Button from '../Button';
import { confirmAction } from '../confirmAction';

export default function DoubtActions({ doubt }) {
  const navigation = useNavigation();
  const user = useUser();
  const closeDoubt = useCloseDoubt(doubt.id);
  const { materialId } = doubt;
  const hasAnswer = doubt.replies.some((reply) => reply.authorId !== doubt.studentId);

  async function handleClose() {
    const isConfirmed = await confirmAction({
      title: 'Close this doubt?',
      message: 'It stays here to read, but nobody can reply to it.',
      confirmLabel: 'Close it',
    });
    if (isConfirmed) closeDoubt.mutate();
  }

  return (
    <View style={[layout.wrappingRow, layout.centered]}>
      {doubt.status !== 'closed' && (
        <Button
          variant="text"
          isCompact
          label="Close doubt"
          requiresNetwork
          isLoading={closeDoubt.isPending}
          onPress={handleClose}
        />
      )}
      {Boolean(materialId) && (
        <Button
          variant="text"
          isCompact
          label="See it in material"
          onPress={() => navigation.navigate('MaterialViewer', { materialId })}
        />
      )}
      {isStaff(user) && hasAnswer && !materialId && (
        <Button
          variant="text"
          isCompact
          label="Publish to material"
          requiresNetwork
          onPress={() => navigation.navigate('PublishDoubt', { doubtId: doubt.id })}
        />
      )}
    </View>
  );
}
