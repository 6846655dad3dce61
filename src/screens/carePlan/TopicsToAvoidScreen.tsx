import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoundaryByTopic } from '../../domain/carePlan';
import { TOPICS, type Topic } from '../../domain/enums';
import type { CareItem } from '../../domain/schemas';
import { toggleValue } from '../../domain/toggleValue';
import { useI18n } from '../../i18n/I18nContext';
import { updateSettings } from '../../store/commands/settings';
import { useAppState } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IntroCard } from '../../ui/IntroCard';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';
import { ICON_BY_TOPIC } from './topicIcons';

function BlockedTopicRow({ topic, boundary }: { topic: Topic; boundary: CareItem }): ReactElement {
  const { t, formatQuote } = useI18n();
  const { accent } = useColors().boundary;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.blockedRow}>
      {!isLargeText && <Icon icon={ICON_BY_TOPIC[topic]} color={accent} />}
      <View style={styles.blockedTexts}>
        <Text weight="500" color={accent}>
          {t(`carePlan.topics.${topic}`)}
        </Text>
        <Text variant="caption">{formatQuote(boundary.partnerWords)}</Text>
      </View>
    </View>
  );
}

export function TopicsToAvoidScreen(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const runCommand = useRunCommand();
  const blockedTopics = useAppState((state) => state.settings.blockedTopics);
  const careItems = useAppState((state) => state.careItems);
  const boundaryByTopic = useMemo(() => getBoundaryByTopic(careItems), [careItems]);
  const selectableTopics = TOPICS.filter((topic) => !boundaryByTopic.has(topic));

  function toggleTopic(topic: Topic): Promise<void> {
    return runCommand((store) =>
      updateSettings(store, { blockedTopics: toggleValue(blockedTopics, topic, TOPICS) }),
    );
  }

  return (
    <Screen header={<StackHeader title={t('carePlan.topicsToAvoid.title')} />}>
      <IntroCard
        illustration="listen"
        title={t('carePlan.topicsToAvoid.heading')}
        message={t('carePlan.topicsToAvoid.message')}
      />
      {boundaryByTopic.size > 0 && (
        <Section title={t('carePlan.topicsToAvoid.blockedByBoundaries')}>
          <Card backgroundColor={colors.boundary.container} contentStyle={styles.blockedRows}>
            {[...boundaryByTopic].map(([topic, boundary]) => (
              <BlockedTopicRow key={topic} topic={topic} boundary={boundary} />
            ))}
          </Card>
        </Section>
      )}
      {selectableTopics.length > 0 && (
        <Section title={t('carePlan.topicsToAvoid.chosen')}>
          <ListGroup>
            {selectableTopics.map((topic) => (
              <SwitchRow
                key={topic}
                icon={ICON_BY_TOPIC[topic]}
                title={t(`carePlan.topics.${topic}`)}
                isOn={blockedTopics.includes(topic)}
                onChange={() => toggleTopic(topic)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  blockedRows: { gap: spacing.lg },
  blockedRow: { flexDirection: 'row', gap: spacing.md },
  blockedTexts: { flex: 1 },
});
