import { View } from 'react-native';
import styles from '../styles/components/listStyles';
import { layout } from '../styles/layout';
import { colors, tones } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `leading` replaces the icon tile and `trailing` is a badge or a value. `action` is a separate
 * control beside the pressable area. `children` go below the subtitle.
 */
export default function ListRow({
  icon,
  iconTone = 'success',
  leading,
  title,
  titleLineCount = 2,
  subtitle,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDisabled,
  children,
}) {
  const Container = onPress ? Touchable : View;
  const { background, foreground } = tones[isDisabled ? 'neutral' : iconTone];
  return (
    <View style={styles.rowContainer}>
      <Container style={styles.row} {...(onPress && { onPress, disabled: isDisabled })}>
        {leading}
        {icon && (
          <View style={[styles.iconTile, { backgroundColor: background }]}>
            <Icon name={icon} color={foreground} />
          </View>
        )}
        <View style={layout.fill}>
          <AppText
            variant="strong"
            numberOfLines={titleLineCount}
            color={isDisabled && colors.inkMuted}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {Boolean(trailing) && <View>{trailing}</View>}
        {hasChevron && <Icon name="chevron-forward" color={colors.inkMuted} />}
      </Container>
      {Boolean(action) && <View style={styles.rowAction}>{action}</View>}
    </View>
  );
}
