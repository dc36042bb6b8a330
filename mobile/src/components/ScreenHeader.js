import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/hooks';
import { useIsWide } from '../hooks/useIsWide';
import { TabContext } from '../navigation/TabContext';
import styles from '../styles/components/screenStyles';
import { layout } from '../styles/layout';
import { colors, MAX_HEADER_FONT_SCALE } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';

function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View role="status" style={styles.offlineBanner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      <AppText
        variant="strong"
        color={colors.warning}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        Offline
      </AppText>
    </View>
  );
}

function HeaderCaption({ text }) {
  if (!text) return null;
  return (
    <AppText
      variant="caption"
      color={colors.inkOnDark}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** An `overline` makes the large, rounded header of a home screen. */
export default function ScreenHeader({
  title,
  subtitle,
  overline,
  actions,
  content,
  backIcon = 'chevron-back',
  onBack,
  isFullWidth,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tab = useContext(TabContext);
  const isWide = useIsWide();
  const isLarge = Boolean(overline);
  // With large text, a title that cannot wrap at a space would break inside its word.
  const isSingleWord = !/\s/.test(title);
  const hasBackButton = Boolean(onBack) || (!tab && navigation.canGoBack());

  return (
    <LinearGradient
      colors={[colors.board, colors.boardLight]}
      style={[
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        isLarge && !isWide && styles.roundedHeader,
      ]}
    >
      <OfflineBanner />
      <View style={!isFullWidth && layout.column}>
        <View style={[styles.headerBar, isLarge && styles.largeHeaderBar]}>
          {hasBackButton && (
            <IconButton
              icon={backIcon}
              label="Back"
              isOnDark
              style={styles.backButton}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          <View style={layout.fill}>
            <HeaderCaption text={overline} />
            <AppText
              variant="title"
              role="heading"
              color={colors.goldOnDark}
              numberOfLines={isSingleWord ? 1 : 2}
              adjustsFontSizeToFit={isSingleWord}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={isLarge && styles.largeTitle}
            >
              {title}
            </AppText>
            <HeaderCaption text={subtitle} />
          </View>
          {actions}
          {tab?.headerAction}
        </View>
        {Boolean(content) && <View style={styles.headerContent}>{content}</View>}
      </View>
    </LinearGradient>
  );
}
