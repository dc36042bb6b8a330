import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

const FORM_MAX_WIDTH = 460;

export default StyleSheet.create({
  page: { flexGrow: 1 },
  widePage: { flex: 1, flexDirection: 'row' },
  banner: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  wideBanner: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  column: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  logo: {
    alignSelf: 'flex-start',
    marginVertical: spacing.lg,
    padding: 3,
    borderRadius: radii.lg,
    backgroundColor: colors.cream,
  },
  wideName: { fontSize: 42, lineHeight: 54 },
  diagram: { position: 'absolute', top: -78, right: -28, width: 170, height: 170 },
  wideDiagram: { position: 'absolute', top: -80, right: -40, width: 360, height: 360 },
  circle: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderOnDark,
    transform: [{ rotate: '-32deg' }],
  },
  radius: {
    position: 'absolute',
    top: '50%',
    width: '50%',
    height: 2,
    backgroundColor: colors.gold,
  },
  tangent: {
    position: 'absolute',
    top: '15%',
    left: -2,
    width: 2,
    height: '70%',
    backgroundColor: colors.gold,
  },
  content: { flexGrow: 1, paddingTop: spacing.xl, gap: spacing.lg },
  wideContent: { justifyContent: 'center' },
  footer: { marginTop: 'auto' },
  step: { gap: spacing.lg },
  codeInput: { fontSize: 24, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.md },
});
