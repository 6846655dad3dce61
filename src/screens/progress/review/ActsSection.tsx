import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompletedAct } from '../../../domain/progress/acts';
import { useI18n } from '../../../i18n/I18nContext';
import { useRootNavigation } from '../../../navigation/routes';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { KindBadge } from '../../../ui/kinds';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { radius, spacing, useColors, useIsLargeText } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';

function ActRow({ act }: { act: CompletedAct }): ReactElement {
  const { date, kind, promptId } = act.mission;
  const { t, formatDate, formatList } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const weekday = formatDate(date, 'weekday');
  const promptText = t(`prompts.${promptId}.text`);
  return (
    <Touchable
      role="button"
      aria-label={formatList([weekday, t(`common.kinds.${kind}`), promptText])}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={styles.row}
    >
      {!isLargeText && <KindBadge kind={kind} />}
      <View style={styles.texts}>
        <Text variant="caption" weight="600" color={colors[kind].accent}>
          {weekday}
        </Text>
        <Text variant="label">{promptText}</Text>
      </View>
      <Icon icon={ChevronRight} size={18} isDirectional />
    </Touchable>
  );
}

export function ActsSection({ acts }: { acts: readonly CompletedAct[] }): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t('progress.review.acts')} icon={Footprints}>
      <Card contentStyle={styles.card}>
        {acts.map((act) => (
          <ActRow key={act.mission.id} act={act} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
});
