import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionSheet from '../ActionSheet';
import Button from '../Button';
import { MATERIAL_TYPES } from './materialTypes';

export default function AddMaterialButton({ batchId }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = Object.entries(MATERIAL_TYPES).map(([type, { label, icon }]) => ({
    label,
    icon,
    onPress: () => navigation.navigate('MaterialForm', { batchId, type }),
  }));
  return (
    <>
      <Button
        isCompact
        icon="add"
        label="Add"
        accessibilityLabel="Add material"
        requiresNetwork
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title="Add material"
          actions={actions}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
