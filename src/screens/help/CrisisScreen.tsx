import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-exclamation-point';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, TintedBadge } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';

const HELPLINE_HOST = 'findahelpline.com';

const CONCERNS = [
  { id: 'afraid', icon: ShieldAlert, tint: 'repair' },
  { id: 'selfHarm', icon: LifeBuoy, tint: 'listen' },
  { id: 'harmToOthers', icon: Hand, tint: 'appreciate' },
] as const;

function IconRow({ icon, children }: PropsWithChildren<{ icon: ReactElement }>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      {icon}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

/** Must leave no record: it runs no command that writes. */
export function CrisisScreen({ navigation }: RouteProps<'Crisis'>): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const runCommand = useRunCommand();

  function openHelplineDirectory(): Promise<void> {
    return runCommand(
      ({ services }) => services.openUrl(`https://${HELPLINE_HOST}`),
      t('common.openFailed'),
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('common.tabs.help')} exitButton="close" />}
      footer={
        <Button
          label={t('help.crisis.leave')}
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      }
    >
      <Card backgroundColor={colors.boundary.container} contentStyle={styles.cardContent}>
        <View style={styles.texts}>
          <Heading>{t('help.crisis.title')}</Heading>
          <Text weight="500">{t('help.crisis.emergency')}</Text>
        </View>
        <Button
          label={t('help.crisis.findHelpline')}
          icon={Globe}
          onPress={openHelplineDirectory}
        />
        <IconRow icon={<Icon icon={History} size={18} color={colors.boundary.accent} />}>
          <Text variant="caption">{t('help.crisis.historyWarning', { host: HELPLINE_HOST })}</Text>
        </IconRow>
      </Card>
      <Card contentStyle={styles.cardContent}>
        {CONCERNS.map(({ id, icon, tint }) => (
          <IconRow key={id} icon={<TintedBadge icon={icon} tint={tint} />}>
            <Text variant="label" weight="600">
              {t(`help.crisis.${id}.title`)}
            </Text>
            <Text variant="label" isSecondary>
              {t(`help.crisis.${id}.message`)}
            </Text>
          </IconRow>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flexShrink: 1, gap: spacing.xs },
  cardContent: { gap: spacing.lg, padding: spacing.xl },
});
