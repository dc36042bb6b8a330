import { formatFileSize, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { saveOffline, useDownloadProgressStore } from '../../stores/downloadStore';
import styles from '../../styles/materials/viewerStyles';
import { colors } from '../../styles/theme';
import Badge from '../Badge';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import { confirmDownloadRemoval } from './confirmDownloadRemoval';
import { MATERIAL_TYPES } from './materialTypes';

const STATUS_BADGES = {
  stale: { label: 'Out of date', tone: 'warning' },
  withdrawn: { label: 'No longer shared', tone: 'danger' },
};

/** `entry.status` is stale, withdrawn, or undefined for a copy that is current or unchecked. */
export default function DownloadRow({ entry }) {
  const { id, title, type, status } = entry;
  const navigation = useNavigation();
  const progress = useDownloadProgressStore((progressById) => progressById[id]);
  const isUpdating = progress !== undefined;
  const openMaterial = () => navigation.navigate('MaterialViewer', { materialId: id });
  return (
    <ListRow
      icon={MATERIAL_TYPES[type].icon}
      title={title}
      subtitle={joinDetails(entry.courseTitle, formatFileSize(entry.size))}
      onPress={status === 'withdrawn' ? undefined : openMaterial}
      action={
        <View style={styles.rowActions}>
          {status === 'stale' && (
            <IconButton
              icon="refresh"
              label={`Update ${title}`}
              requiresNetwork
              isDisabled={isUpdating}
              onPress={() => saveOffline(id)}
            />
          )}
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}`}
            color={colors.inkMuted}
            onPress={() => confirmDownloadRemoval([entry])}
          />
        </View>
      }
    >
      {status && (
        <View style={styles.rowDetail}>
          {isUpdating ? (
            <ProgressBar label={`Updating ${title}`} fraction={progress} />
          ) : (
            <Badge {...STATUS_BADGES[status]} />
          )}
        </View>
      )}
    </ListRow>
  );
}
