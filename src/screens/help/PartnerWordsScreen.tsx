import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import type { CareItem } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ICON_BY_CATEGORY } from '../../ui/careCategories';
import { HeroCard } from '../../ui/HeroCard';
import { Screen, screenStyles } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { usePartnerWords } from './usePartnerWords';

function PartnerQuote({ careItem }: { careItem: CareItem }): ReactElement {
  const { formatQuote } = useI18n();
  const { boundary } = useColors();
  return (
    <Card backgroundColor={careItem.category === 'boundary' ? boundary.container : undefined}>
      <Text variant="quote">{formatQuote(careItem.partnerWords)}</Text>
    </Card>
  );
}

/** The partner's boundaries and asks, read-only, above a flow. */
export function PartnerWordsScreen({ navigation }: RouteProps<'PartnerWords'>): ReactElement {
  const { t } = useI18n();
  const { boundaries, asks } = usePartnerWords();
  const sections = [
    { title: t('help.partnerWords.boundaries'), icon: ICON_BY_CATEGORY.boundary, data: boundaries },
    { title: t('help.partnerWords.asks'), icon: ICON_BY_CATEGORY.ask, data: asks },
  ];

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('help.partnerWords.title')} exitButton="close" />}
      footer={<Button label={t('help.partnerWords.return')} onPress={navigation.goBack} />}
    >
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} icon={section.icon} />
        )}
        renderItem={({ item }) => <PartnerQuote careItem={item} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[screenStyles.content, styles.content]}
        ListHeaderComponentStyle={styles.hero}
        ListHeaderComponent={
          <HeroCard kind="care">
            <Heading>{t('help.partnerWords.message')}</Heading>
          </HeroCard>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm }, hero: { flexGrow: 1 } });
