import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { groupCareItems } from '../../domain/carePlan';
import type { CareItem } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ICON_BY_CATEGORY } from '../../ui/careCategories';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen, screenStyles } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { TabHeader } from '../common/headers';
import { useOpenCareItemForm } from '../common/useOpenCareItemForm';
import { SpecialDaysLink } from '../specialDays/SpecialDaysLink';
import { CareItemCard } from './CareItemCard';
import { LimitNote } from './LimitNote';

/** Lets the end of the list scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 84;
/** In viewport heights. Each card has gesture handlers, so the default of 21 would be costly. */
const RENDER_WINDOW_SIZE = 5;

function CarePlanHeader(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      <TabHeader title={t('common.tabs.carePlan')} subtitle={t('carePlan.subtitle')} />
      <SpecialDaysLink />
    </View>
  );
}

function AddButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useI18n();
  const openCareItemForm = useOpenCareItemForm();
  return <Button label={t('common.add')} icon={Plus} onPress={openCareItemForm} style={style} />;
}

function renderCareItem({ item }: { item: CareItem }): ReactElement {
  return (
    <View style={styles.cell}>
      <CareItemCard careItem={item} />
    </View>
  );
}

export function CarePlanScreen(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const careItems = useAppState((state) => state.careItems);
  const sections = useMemo(() => groupCareItems(careItems), [careItems]);

  if (sections.length === 0) {
    return (
      <Screen layout="tab" footer={<AddButton />}>
        <CarePlanHeader />
        <IllustratedMessage
          illustration="care"
          title={t('carePlan.empty.title')}
          message={t('carePlan.empty.message')}
        />
      </Screen>
    );
  }

  // With large text, a floating button would hide too much of the list.
  return (
    <Screen layout="tab" isScrollable={false} footer={isLargeText && <AddButton />}>
      <SectionList
        sections={sections}
        renderItem={renderCareItem}
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <SectionHeader
              title={t(`carePlan.groups.${section.key}`)}
              icon={ICON_BY_CATEGORY[section.key]}
            />
          </View>
        )}
        ListHeaderComponent={CarePlanHeader}
        ListFooterComponent={LimitNote}
        ListFooterComponentStyle={styles.listFooter}
        stickySectionHeadersEnabled={false}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[
          screenStyles.content,
          styles.list,
          !isLargeText && styles.clearance,
        ]}
      />
      {!isLargeText && (
        <View style={[screenStyles.column, styles.floatingLayer]}>
          <AddButton
            style={[styles.floatingButton, { boxShadow: `0 6px 16px -6px ${colors.scrim}` }]}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  // Cells carry their own spacing, because a virtualized list does not measure its container's gap.
  list: { gap: 0 },
  cell: { paddingTop: 10 },
  listFooter: { paddingTop: spacing.xl },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingLayer: {
    position: 'absolute',
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { paddingHorizontal: spacing.xl },
});
