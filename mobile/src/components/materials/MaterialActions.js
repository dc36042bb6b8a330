import { useNavigation } from '@react-navigation/native';
import { useDeleteMaterial } from '../../api/materials';
import ActionMenu from '../ActionMenu';
import { confirmAction } from '../confirmAction';

/** A teacher's menu for `material`, in its row or, with `isInViewer`, in the viewer's header. */
export default function MaterialActions({ material, isInViewer = false }) {
  const navigation = useNavigation();
  const deletion = useDeleteMaterial(material.id, { refetchesScreen: !isInViewer });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove this material?',
      message: `Students will no longer see “${material.title}”.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, { onSuccess: () => isInViewer && navigation.goBack() });
  }

  const actions = [
    {
      label: material.type === 'note' ? 'Edit' : 'Edit or replace',
      icon: 'create-outline',
      requiresNetwork: true,
      onPress: () => navigation.navigate('MaterialForm', { materialId: material.id }),
    },
    {
      label: 'Remove from the batch',
      icon: 'trash-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmRemoval,
    },
  ];
  return <ActionMenu title={material.title} actions={actions} isOnDark={isInViewer} />;
}
