import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { overrideBackButton } from './overrideBackButton';
import { registerOpenSheet } from './SheetHost';
import { Text } from './Text';

interface Props {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet. It is a portal, not a native modal, because iOS drops a modal or picker that is
 * opened while another closes. `children` render outside the screen, so they cannot use its
 * navigation hooks, and the state of a text field belongs in a component among them.
 */
export function Sheet({ isOpen, ...panelProps }: Props): ReactNode {
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<Props, 'isOpen'>): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => registerOpenSheet(), []);
  // `KeyboardAvoidingView` does not know about a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => overrideBackButton(onClose), [onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + spacing.md }]}
    >
      <FadeInView style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </FadeInView>
      <FadeInView
        offsetY={spacing.xxl}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.panel}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {children}
        </ScrollView>
      </FadeInView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenPadding,
    paddingRight: 12,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
});
