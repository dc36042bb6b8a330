import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { TabContext } from '../navigation/TabContext';
import styles from '../styles/components/screenStyles';
import { layout } from '../styles/layout';
import QueryState, { hasUsableData } from './QueryState';
import ScreenHeader from './ScreenHeader';
import StaleDataNotice from './StaleDataNotice';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen: header, Offline banner, safe areas and keyboard avoidance.
 * With `query`, `children` is a function of its data, and the screen shows the query's states.
 * `footer` stays above the keyboard. Set `isScrollable` to false for content that scrolls itself.
 * Remaining props go to ScreenHeader.
 */
export default function Screen({
  title,
  query,
  headerActions,
  headerContent,
  footer,
  isScrollable = true,
  isFullWidth = false,
  isHeaderHidden = false,
  scrollRef,
  children,
  ...headerProps
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(TabContext) !== null;
  const isKeyboardVisible = useIsKeyboardVisible();
  const refreshControl = useRefreshControl();
  // Sets the browser tab's title.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: isInTab || isKeyboardVisible ? 0 : insets.bottom };
  const column = !isFullWidth && layout.column;
  const content = query ? <QueryState query={query}>{children}</QueryState> : children;
  const showsQueryState = query && !hasUsableData(query);

  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {!isHeaderHidden && (
        <ScreenHeader
          title={title}
          actions={headerActions}
          content={headerContent}
          isFullWidth={isFullWidth}
          {...headerProps}
        />
      )}
      <View style={[layout.fill, sideInsets, !footer && bottomInset]}>
        {isScrollable || showsQueryState ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={query ? refreshControl : undefined}
            contentContainerStyle={[column, styles.scrollContent]}
          >
            <StaleDataNotice query={query} />
            {content}
          </ScrollView>
        ) : (
          content
        )}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, sideInsets, bottomInset]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
