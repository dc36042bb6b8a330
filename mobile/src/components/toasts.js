import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styles from '../styles/components/overlayStyles';
import { layout } from '../styles/layout';
import { colors, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useScreenReaderAlert } from './useScreenReaderAlert';

function ToastCard({ type, icon, color, text1, text2, onPress, isVisible }) {
  useScreenReaderAlert(isVisible && text1);
  if (!isVisible) return null;
  return (
    <Touchable
      role="alert"
      onPress={onPress}
      style={[styles.toast, type === 'success' && styles.passiveToast]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={layout.shrink}>
        <AppText variant="strong">{text1}</AppText>
        {Boolean(text2) && (
          <AppText variant="caption" numberOfLines={2}>
            {text2}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const toastConfig = {
  success: (props) => <ToastCard {...props} icon="checkmark-circle" color={colors.boardLight} />,
  error: (props) => <ToastCard {...props} icon="alert-circle" color={colors.danger} />,
  info: (props) => <ToastCard {...props} icon="notifications" color={colors.goldDeep} />,
};

function showToast({ onPress, ...options }) {
  Toast.show({
    ...options,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

function playHapticFeedback(feedbackType) {
  // Browsers refuse vibration outside a user gesture.
  if (Platform.OS !== 'web') notificationAsync(feedbackType);
}

export function showSuccessToast(message) {
  playHapticFeedback(NotificationFeedbackType.Success);
  showToast({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message) {
  playHapticFeedback(NotificationFeedbackType.Error);
  showToast({ type: 'error', text1: message, visibilityTime: 6000 });
}

export function showAlertToast({ title, body, onPress }) {
  showToast({ type: 'info', text1: title, text2: body, visibilityTime: 6000, onPress });
}

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}
