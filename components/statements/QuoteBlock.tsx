import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { translate } from '@/locales';
import type { Citation } from '@/services/reflections/schemas';
import { openPage } from '../page/openPage';
import { Paragraph } from '../ui/Paragraph';
import { Touchable } from '../ui/Touchable';
import { CitationLink } from './CitationLink';

interface Props {
  citation: Citation;
  /** Names the source, such as "Page 1" or "Monday". */
  label: string;
}

export function QuoteBlock({ citation: { pageId, quote }, label }: Props): ReactNode {
  return (
    <Touchable role="link" onPress={() => openPage(pageId, quote)} style={styles.block}>
      <Paragraph variant="quote" text={translate('common.quoted', { quote })} />
      <CitationLink label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colors.accent },
});
