import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../styles/theme';

/** A decorative Ionicons glyph. The control around it carries the accessible label. */
export default function Icon({ name, size = 20, color = colors.boardLight, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
