import { useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import styles from '../../styles/accounts/signInStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';

function useHardwareBack(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/** One step of a multi-step form. `onBack` also handles Android's back button. */
export default function FormStep({
  title,
  description,
  backLabel = 'Back to sign in',
  onBack,
  children,
}) {
  useHardwareBack(onBack);
  return (
    <View style={styles.step}>
      <View style={layout.tightStack}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        {Boolean(description) && <AppText color={colors.inkMuted}>{description}</AppText>}
      </View>
      {children}
      {onBack && <Button variant="text" label={backLabel} onPress={onBack} />}
    </View>
  );
}
