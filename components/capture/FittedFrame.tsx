import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize, type Size } from '@/utils/crop';

interface Props {
  /** Only its proportions matter. */
  contentSize: Size;
  padding: number;
  renderContent: (size: Size) => ReactNode;
}

/** Fills the available space, and centers its content at the largest size that fits. */
export function FittedFrame({ contentSize, padding, renderContent }: Props): ReactNode {
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width - 2 * padding, height: layout.height - 2 * padding })
      }
      style={styles.frame}
    >
      <View style={styles.content}>{bounds && renderContent(fitSize(contentSize, bounds))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
