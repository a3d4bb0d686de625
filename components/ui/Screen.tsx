import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  Image,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, sizes, spacing } from '@/constants/theme';

/** A banner that every `Screen` beneath the provider shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. It scrolls if large text makes it too tall. */
  footer?: ReactNode;
  /** False for content that scrolls itself or fills the screen; it then gets no padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  onRefresh,
  isRefreshing = false,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const bottomPadding = Math.max(insets.bottom, spacing.md);
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomPadding}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <Image
        source={require('@/assets/images/glow.png')}
        resizeMode="stretch"
        fadeDuration={0}
        aria-hidden
        style={styles.glow}
      />
      {banner}
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          style={styles.body}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            !footer && { paddingBottom: bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          {isScrollable && (
            <LinearGradient colors={gradients.footerFade} style={styles.footerFade} />
          )}
          <ScrollView
            alwaysBounceVertical={false}
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.footerContent, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </ScrollView>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, width: '100%', height: 520 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  body: { flex: 1 },
  footerFade: {
    position: 'absolute',
    top: -12,
    left: 0,
    right: 0,
    height: 12,
    pointerEvents: 'none',
  },
  footer: { flexShrink: 1 },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
  },
});
