import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useI18n } from '../i18n/I18nContext';
import { Icon } from './Icon';
import { DIVIDER_HEIGHT } from './ListGroup';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { spacing, useColors, useIsLargeText } from './theme/theme';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  /** The current setting, shown at the row's end. */
  valueText?: string;
}

function RowContent({
  icon,
  title,
  description,
  valueText,
  hasWideAccessory = false,
  children,
}: PropsWithChildren<RowContentProps & { hasWideAccessory?: boolean }>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && hasWideAccessory && styles.stacked]}>
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      {icon && !isLargeText && <Icon icon={icon} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text>{title}</Text>
          {valueText !== undefined && <Text isSecondary>{valueText}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  /** Without it, the row is static text. */
  onPress?(): void;
  /** `external` marks a row that leaves the app. */
  accessory?: 'chevron' | 'external' | 'none';
  isBusy?: boolean;
}

const ICON_BY_ACCESSORY = { chevron: ChevronRight, external: ArrowUpRight, none: null };

/** A row of a `ListGroup`. Its accessible name is its title, value and description. */
export function ListRow({
  onPress,
  accessory = 'chevron',
  isBusy = false,
  ...content
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { formatList } = useI18n();
  if (!onPress) return <RowContent {...content} />;

  const accessoryIcon = ICON_BY_ACCESSORY[accessory];
  const texts = [content.title, content.valueText, content.description];
  return (
    <Touchable
      role="button"
      aria-label={formatList(texts.filter((text) => text !== undefined))}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        {isBusy && <ActivityIndicator color={colors.primary} />}
        {!isBusy && accessoryIcon && <Icon icon={accessoryIcon} size={20} isDirectional />}
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'valueText'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row of a `ListGroup` whose whole area toggles a setting. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} hasWideAccessory>
        <SwitchIndicator isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: DIVIDER_HEIGHT,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
