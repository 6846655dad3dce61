import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getTextLength } from '../domain/textLength';
import { useI18n } from '../i18n/I18nContext';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from './theme/theme';
import { useTextStyle } from './theme/useTextStyle';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  value: string;
  /** In graphemes. Longer text is reported, never truncated. */
  maxLength?: number;
  variant?: 'body' | 'quote';
}

export function TextField({
  label,
  value,
  maxLength,
  variant = 'body',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  const [isFocused, setIsFocused] = useState(false);

  const length = getTextLength(value);
  const excessLength = length - (maxLength ?? Infinity);
  const isTooLong = excessLength > 0;
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isTooLong ? colors.error : validBorderColor;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <View style={styles.captions}>
          <Text variant="caption" isSecondary>
            {label}
          </Text>
          {maxLength !== undefined && (
            <Text variant="caption" color={isTooLong ? colors.error : colors.textSecondary}>
              {t('common.lengthCounter', { length, maxLength })}
            </Text>
          )}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          autoComplete="off"
          importantForAutofill="no"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            textStyle,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...inputProps}
        />
      </View>
      {isTooLong && <ErrorText message={t('common.tooLong', { count: excessLength })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: { borderRadius: radius.field, borderWidth: 1, paddingTop: spacing.md },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    marginTop: spacing.xs,
    paddingTop: 0,
    paddingBottom: spacing.md,
  },
  // Longer text scrolls inside the field, so the caret fits above the keyboard on a small phone.
  multiline: { minHeight: 68, maxHeight: 160, verticalAlign: 'top' },
});
