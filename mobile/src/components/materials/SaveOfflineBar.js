import { formatFileSize, joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { cancelDownload, saveOffline, useDownloadProgressStore } from '../../stores/downloadStore';
import { layout } from '../../styles/layout';
import styles from '../../styles/materials/viewerStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import { confirmDownloadRemoval } from './confirmDownloadRemoval';
import { MATERIAL_TYPES } from './materialTypes';
import { sumSizes } from './sumSizes';

const BarButton = (buttonProps) => <Button variant="text" isCompact {...buttonProps} />;

function Status({ icon, color, text }) {
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={layout.fill}
      >
        {text}
      </AppText>
    </>
  );
}

function BarContent({ material, entry }) {
  const { id, type, files, revision, updatedAt } = material;
  const progress = useDownloadProgressStore((progressById) => progressById[id]);
  const { formatDay } = useDateFormat();

  if (progress !== undefined) {
    return (
      <>
        <ProgressBar label="Saving offline" fraction={progress} style={layout.fill} />
        <BarButton label="Cancel" onPress={() => cancelDownload(id)} />
      </>
    );
  }
  if (!entry) {
    const size = files.length > 0 && formatFileSize(sumSizes(files));
    return (
      <>
        <Status text={joinDetails(MATERIAL_TYPES[type].label, size, formatDay(updatedAt))} />
        <BarButton
          icon="download-outline"
          label="Save offline"
          requiresNetwork
          onPress={() => saveOffline(id)}
        />
      </>
    );
  }
  if (entry.revision < revision) {
    return (
      <>
        <Status icon="alert-circle" color={colors.warning} text="Your saved copy is out of date" />
        <BarButton label="Update" requiresNetwork onPress={() => saveOffline(id)} />
      </>
    );
  }
  return (
    <>
      <Status icon="checkmark-circle" color={colors.boardLight} text="Saved offline" />
      <BarButton label="Remove copy" onPress={() => confirmDownloadRemoval([entry])} />
    </>
  );
}

/** `entry` is the material's entry in the download store, if it is saved. */
export default function SaveOfflineBar({ material, entry }) {
  return (
    <View style={styles.bar}>
      <View style={[layout.column, layout.row, styles.barContent]}>
        <BarContent material={material} entry={entry} />
      </View>
    </View>
  );
}
