import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../i18n/I18nContext';
import { Card } from './Card';
import { Text } from './Text';
import { spacing, useColors } from './theme/theme';

/** Shows `text` in quotation marks under a small `caption`, on a tinted card. */
export function QuoteCard({ caption, text }: { caption: string; text: string }): ReactElement {
  const { formatQuote } = useI18n();
  const colors = useColors();
  return (
    <Card backgroundColor={colors.surface} contentStyle={styles.content}>
      <Text variant="caption" isSecondary>
        {caption}
      </Text>
      <Text variant="quote">{formatQuote(text)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: 2, paddingVertical: spacing.md } });
