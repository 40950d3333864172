import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ArticleBlock, TextSpan } from '../../domain/articleBody';
import { createStyleHook } from '../../theme/palette';
import { fonts, spacing } from '../../theme/tokens';
import { ExternalLinks } from './ExternalLinks';

const BULLET = '\u2022';

function Paragraph({ spans, style }: { spans: TextSpan[]; style?: StyleProp<TextStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <AppText selectable style={[styles.text, style]}>
      {spans.map(({ text, isBold }, index) => (
        <Text key={index} style={isBold && styles.bold}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

function Block({ block }: { block: ArticleBlock }): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case 'heading':
      return (
        <AppText role="heading" variant="cardTitle" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <Paragraph spans={block.spans} style={styles.inset} />;
    case 'list':
      return (
        <View role="list" style={[styles.list, styles.inset]}>
          {block.items.map((spans, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <AppText aria-hidden={!block.isNumbered} style={[styles.text, styles.marker]}>
                {block.isNumbered ? `${index + 1}.` : BULLET}
              </AppText>
              <Paragraph spans={spans} style={styles.itemText} />
            </View>
          ))}
        </View>
      );
    case 'links':
      return <ExternalLinks links={block.links} />;
  }
}

export function ArticleBody({ blocks }: { blocks: readonly ArticleBlock[] }): ReactElement {
  return (
    <View style={useStyles().body}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  body: { gap: spacing.md, paddingVertical: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  text: { lineHeight: 24 },
  bold: { fontFamily: fonts.semibold },
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: {
    minWidth: spacing.lg,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
    color: palette.primary,
  },
  itemText: { flex: 1 },
}));
