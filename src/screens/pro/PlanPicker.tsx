import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PRODUCT_IDS, type ProductId } from '../../domain/enums';
import type { Product } from '../../domain/subscription';
import { useI18n } from '../../i18n/I18nContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { useSelectionColors } from '../../ui/theme/useSelectionColors';
import { Touchable } from '../../ui/Touchable';

/** In a narrower window, a price in the larger serif would wrap. */
const MIN_WIDTH_FOR_SERIF_PRICE = 350;

interface PlanTileProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function PlanTile({ product, isSelected, isDisabled, onPress }: PlanTileProps): ReactElement {
  const { t, formatList } = useI18n();
  const { color, ...containerColors } = useSelectionColors(isSelected);
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SERIF_PRICE;
  const name = t(`pro.plans.${product.id}.name`);
  const price = t(`pro.plans.${product.id}.price`, { price: product.displayPrice });
  return (
    <Touchable
      role="radio"
      aria-label={formatList([name, price])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, !isLargeText && styles.column, containerColors]}
    >
      <View style={styles.nameRow}>
        <Text variant="label" weight="500" color={color}>
          {name}
        </Text>
        <Icon icon={isSelected ? CircleCheck : Circle} size={20} color={color} />
      </View>
      <Text variant={isNarrow ? 'body' : 'quote'}>{price}</Text>
    </Touchable>
  );
}

interface PlanPickerProps {
  products: readonly Product[];
  selectedId: ProductId | undefined;
  isDisabled: boolean;
  onSelect(productId: ProductId): void;
}

export function PlanPicker({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('pro.plans.label')}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {products.map((product) => (
        <PlanTile
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

/** Has the size of `PlanPicker`, so the sheet does not shift when the prices arrive. */
export function PlanPickerSkeleton(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const { backgroundColor, borderColor } = useSelectionColors(false);
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('pro.plans.loading')}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {PRODUCT_IDS.map((productId) => (
        <View
          key={productId}
          style={[styles.tile, !isLargeText && styles.column, { backgroundColor, borderColor }]}
        >
          <View style={styles.nameRow}>
            <Text variant="label" weight="500" isSecondary>
              {t(`pro.plans.${productId}.name`)}
            </Text>
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          </View>
          <View style={[styles.priceSkeleton, { backgroundColor: colors.divider }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, marginBottom: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  priceSkeleton: {
    width: '70%',
    height: 17,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
