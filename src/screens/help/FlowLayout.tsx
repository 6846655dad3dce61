import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ShieldAlert from 'lucide-react-native/icons/shield-exclamation-point';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import type { HelpFlow } from '../../store/helpFlow';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { radius, spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { FlowLink } from './FlowLink';
import { TINT_BY_SITUATION } from './situations';
import { useExitFlow } from './useExitFlow';

interface FlowProgressProps {
  flow: HelpFlow;
  cardIndex: number;
}

/** Decorative: each card states its step number in text. */
function FlowProgress({ flow, cardIndex }: FlowProgressProps): ReactElement {
  const colors = useColors();
  const { accent } = colors[TINT_BY_SITUATION[flow.situation]];
  return (
    <View aria-hidden style={styles.progress}>
      {flow.cards.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            { backgroundColor: index <= cardIndex ? accent : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

function BackButton({ onPress }: { onPress(): void }): ReactElement {
  const label = useI18n().t('common.back');
  return useIsLargeText() ? (
    <IconButton icon={ChevronLeft} label={label} isDirectional onPress={onPress} />
  ) : (
    <Button label={label} variant="secondary" onPress={onPress} style={styles.backButton} />
  );
}

interface FlowLayoutProps extends FlowProgressProps {
  primaryAction: { label: string; isDisabled?: boolean; onPress(): void };
  /** Without it, there is no Back button. */
  onBack?(): void;
  /** The step, which scrolls itself. */
  children: ReactNode;
}

/**
 * What every step shares: Close, the progress bar, the actions and the crisis link. With large
 * text, Back and the crisis link become icons, so that they stay visible beside a readable card.
 */
export function FlowLayout({
  flow,
  cardIndex,
  primaryAction,
  onBack,
  children,
}: FlowLayoutProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  const exitFlow = useExitFlow();
  const isLargeText = useIsLargeText();
  const crisisLink = {
    icon: ShieldAlert,
    label: t('help.crisis.link'),
    onPress: () => navigation.navigate('Crisis'),
  };

  return (
    <Screen
      isScrollable={false}
      contentKey={primaryAction.label}
      header={
        <>
          <StackHeader
            title={t(`help.situations.${flow.situation}`)}
            exitButton="close"
            onExit={exitFlow}
            action={isLargeText && <IconButton {...crisisLink} />}
          />
          <FlowProgress flow={flow} cardIndex={cardIndex} />
        </>
      }
      footer={
        <>
          <View style={styles.actions}>
            {onBack && <BackButton onPress={onBack} />}
            <Button {...primaryAction} style={styles.primaryButton} />
          </View>
          {!isLargeText && <FlowLink {...crisisLink} color={colors.textSecondary} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  backButton: { minWidth: '30%' },
  primaryButton: { flex: 1 },
});
