import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../i18n/I18nContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAX_FONT_SCALE } from '../ui/theme/fontScale';
import { MAX_CONTENT_WIDTH, radius, spacing, useColors } from '../ui/theme/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'Today', labelKey: 'common.tabs.today', icon: Sunrise },
  { routeName: 'Help', labelKey: 'common.tabs.help', icon: LifeBuoy },
  { routeName: 'CarePlan', labelKey: 'common.tabs.carePlan', icon: NotebookText },
  { routeName: 'Progress', labelKey: 'common.tabs.progress', icon: ChartNoAxesColumn },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon icon={icon} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? '600' : '500'}
                align="center"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE.tabLabel}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: 5,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  label: { fontSize: 12 },
});
