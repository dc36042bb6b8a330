import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/hooks';
import { useInstitute } from '../../api/institute';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsWide } from '../../hooks/useIsWide';
import styles from '../../styles/accounts/signInStyles';
import screenStyles from '../../styles/components/screenStyles';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import InstituteLogo from '../InstituteLogo';
import Notice from '../Notice';

/** Drawn with plain views, so that the first screen downloads no image and no icon font. */
function TangentDiagram({ style }) {
  return (
    <View style={style}>
      <View style={styles.circle}>
        <View style={styles.radius} />
        <View style={styles.tangent} />
      </View>
    </View>
  );
}

function InstituteBanner({ isWide }) {
  const { name } = useInstitute();
  // Only the name remains while typing, which keeps the form above the keyboard of a small phone.
  const isExpanded = !useIsKeyboardVisible() || isWide;
  return (
    <LinearGradient
      colors={[colors.board, colors.boardLight]}
      style={isWide ? styles.wideBanner : styles.banner}
    >
      {isExpanded && <TangentDiagram style={isWide ? styles.wideDiagram : styles.diagram} />}
      <View style={styles.column}>
        {isExpanded && (
          <View style={styles.logo}>
            <InstituteLogo size={64} />
          </View>
        )}
        <AppText
          variant="display"
          role="heading"
          color={colors.goldOnDark}
          maxFontSizeMultiplier={1.3}
          style={isWide && styles.wideName}
        >
          {name}
        </AppText>
        {isExpanded && (
          <AppText color={colors.inkOnDark}>Classes, tests, doubts and fees in one place.</AppText>
        )}
      </View>
    </LinearGradient>
  );
}

export default function SignInLayout({ footer, children }) {
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={screenStyles.screen}>
      <View style={{ height: insets.top, backgroundColor: colors.board }} />
      <View role="main" style={isWide ? styles.widePage : layout.fill}>
        {isWide && <InstituteBanner isWide />}
        <ScrollView
          style={layout.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {!isWide && <InstituteBanner />}
          <View style={[styles.column, styles.content, isWide && styles.wideContent]}>
            {!isOnline && <Notice message="Offline. Connect to the internet to sign in." />}
            {children}
            <View style={[layout.stack, !isWide && styles.footer]}>{footer}</View>
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
