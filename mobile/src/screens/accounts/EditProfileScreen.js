import { newProfileSchema } from '@frontbench/rules/accounts';
import { useState } from 'react';
import { useChangeName, useChangePhoto } from '../../api/profile';
import { NameField } from '../../components/accounts/fields';
import ActionSheet from '../../components/ActionSheet';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormScreen from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';

const PROFILE_PHOTO_EDGE = 600;
const nameSchema = newProfileSchema.pick({ name: true });

function PhotoCard({ user }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changePhoto = useChangePhoto();
  const picker = usePhotoPicker({
    maxEdge: PROFILE_PHOTO_EDGE,
    onPicked: ([photo]) => changePhoto.mutate(photo),
  });
  const removeAction = user.photoUrl && {
    label: 'Remove photo',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => changePhoto.mutate(null),
  };
  return (
    <Card style={layout.centered}>
      <Avatar name={user.name} photoUrl={user.photoUrl} size={112} />
      <Button
        variant="secondary"
        isCompact
        icon="camera-outline"
        label={user.photoUrl ? 'Change photo' : 'Add a photo'}
        requiresNetwork
        isLoading={picker.isPreparing || changePhoto.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Profile photo"
          actions={[...picker.actions, removeAction]}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

export default function EditProfileScreen({ navigation }) {
  const user = useUser();
  const form = useSchemaForm({
    schema: nameSchema,
    defaultValues: { name: user.name },
    mutation: useChangeName(),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Name and photo" form={form}>
      <PhotoCard user={user} />
      <NameField form={form} />
    </FormScreen>
  );
}
