import { View } from 'react-native';
import { useIsOnline } from '../api/hooks';
import styles from '../styles/components/overlayStyles';
import Button from './Button';
import Dialog from './Dialog';
import ListRow from './ListRow';

/** `actions` is `[{ label, icon, onPress, isDestructive?, requiresNetwork? }]`; falsy ones are skipped. */
export default function ActionSheet({ title, actions, onDismiss }) {
  const isOnline = useIsOnline();
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      <View style={styles.menuRows}>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            iconTone={action.isDestructive ? 'danger' : 'success'}
            keepsIcon
            title={action.label}
            hasChevron={false}
            isDisabled={action.requiresNetwork && !isOnline}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
