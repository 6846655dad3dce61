import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { TintedBadge } from '../../ui/Icon';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalDocument({ page }: { page: keyof typeof LEGAL_DOCUMENTS }): ReactElement {
  const { t } = useI18n();
  const { illustration, sections } = LEGAL_DOCUMENTS[page];
  return (
    <>
      <View style={styles.hero}>
        <HeroCard kind={illustration}>
          <Heading>{t(`legal.${page}.headline`)}</Heading>
        </HeroCard>
      </View>
      {sections.map(({ key, icon, tint }) => (
        <Card key={key}>
          <View style={styles.titleRow}>
            <TintedBadge icon={icon} tint={tint} />
            <Heading variant="quote">{t(`${key}.title`)}</Heading>
          </View>
          <Text isSecondary>{t(`${key}.text`)}</Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 250 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
