import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Heading, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme/theme';

/** The first child of a tab's scrolling content. */
export function TabHeader({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        <Text variant="label" weight="500" isSecondary>
          {subtitle}
        </Text>
        <Heading variant="display">{title}</Heading>
      </View>
      <IconButton
        icon={Settings2}
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  exitButton?: 'back' | 'close';
  /** Defaults to going back. */
  onExit?(): void;
  /** An `IconButton` at the header's end. */
  action?: ReactNode;
}

/** The `header` of a pushed or modal screen. */
export function StackHeader({
  title,
  exitButton = 'back',
  onExit,
  action,
}: StackHeaderProps): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton
        icon={exitButton === 'back' ? ChevronLeft : X}
        label={t(`common.${exitButton}`)}
        isDirectional
        onPress={onExit ?? navigation.goBack}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Heading variant="body" weight="600" align="center">
            {title}
          </Heading>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabHeader: { paddingTop: spacing.sm },
  stackHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  titles: { flex: 1, gap: 2 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
