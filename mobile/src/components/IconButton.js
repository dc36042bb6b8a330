import { useIsOnline } from '../api/hooks';
import styles from '../styles/components/buttonStyles';
import { colors } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  isOnDark = false,
  color = isOnDark ? colors.goldOnDark : colors.board,
  isDisabled = false,
  requiresNetwork = false,
  style,
  children,
  ...touchableProps
}) {
  const isOnline = useIsOnline();
  const isInactive = isDisabled || (requiresNetwork && !isOnline);
  return (
    <Touchable
      aria-label={label}
      disabled={isInactive}
      style={[styles.iconButton, isInactive && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
      {children}
    </Touchable>
  );
}
