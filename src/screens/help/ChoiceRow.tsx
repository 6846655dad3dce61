import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

/** A full-width choice. Unlike a `Chip`, its text wraps. */
export function ChoiceRow({
  role,
  title,
  description,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactElement {
  const { formatList } = useI18n();
  const { surface, outline, primary, onPrimary } = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role={role}
      aria-label={description ? formatList([title, description]) : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.choice,
        !isLargeText && styles.row,
        { backgroundColor: surface, borderColor: isSelected ? primary : surface },
      ]}
    >
      <View
        style={[
          styles.indicator,
          styles[role],
          isSelected
            ? { backgroundColor: primary, borderColor: primary }
            : { borderColor: outline },
        ]}
      >
        {isSelected && <Icon icon={Check} size={16} color={onPrimary} />}
      </View>
      <View style={styles.texts}>
        <Text>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  choice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.pill },
  texts: { flexShrink: 1 },
});
