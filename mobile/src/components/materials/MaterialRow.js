import { isStaff } from '@frontbench/rules/roles';
import { formatFileSize, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import { useDownloadStore } from '../../stores/downloadStore';
import Badge from '../Badge';
import ListRow from '../ListRow';
import MaterialActions from './MaterialActions';
import { MATERIAL_TYPES } from './materialTypes';

const UNREAD_BADGES = {
  new: { label: 'New', tone: 'gold' },
  updated: { label: 'Updated', tone: 'warning' },
};

export default function MaterialRow({ material }) {
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const isSaved = useDownloadStore(({ entries }) => material.id in entries);
  const { label, icon } = MATERIAL_TYPES[material.type];
  return (
    <ListRow
      icon={icon}
      title={material.title}
      subtitle={joinDetails(
        label,
        material.type !== 'note' && formatFileSize(material.fileSize),
        isSaved ? 'Saved offline' : formatDay(material.updatedAt),
      )}
      trailing={material.unreadMark && <Badge {...UNREAD_BADGES[material.unreadMark]} />}
      action={isStaff(useUser()) && <MaterialActions material={material} />}
      onPress={() => navigation.navigate('MaterialViewer', { materialId: material.id })}
    />
  );
}
