import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { usePageImage } from '@/hooks/usePageImage';
import type { ImageOwner } from '@/services/pages/pageImages';
import { ImagePlaceholder } from './ImagePlaceholder';
import { ZoomableImage } from './ZoomableImage';

/** The page's zoomable image, in whatever height the other content and the keyboard leave. */
export function PageViewer({ page }: { page: ImageOwner }): ReactNode {
  const query = usePageImage(page, 'image');
  return (
    <View style={styles.frame}>
      {query.data ? <ZoomableImage uri={query.data} /> : <ImagePlaceholder query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.imageBackdrop, overflow: 'hidden' },
});
