import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { IconList } from '../../ui/IconList';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { HomeScreenIllustration } from './HomeScreenIllustration';

const IOS_STEPS = [
  { icon: Pointer, tint: 'listen', textKey: 'settings.widgetTips.ios.hold' },
  { icon: Plus, tint: 'appreciate', textKey: 'settings.widgetTips.ios.open' },
  { icon: Search, tint: 'care', textKey: 'settings.widgetTips.ios.add' },
] as const;

const ANDROID_STEPS = [
  { icon: Pointer, tint: 'listen', textKey: 'settings.widgetTips.android.hold' },
  { icon: LayoutGrid, tint: 'appreciate', textKey: 'settings.widgetTips.android.open' },
  { icon: Move, tint: 'care', textKey: 'settings.widgetTips.android.add' },
] as const;

export function WidgetTipsScreen(): ReactElement {
  const { t } = useI18n();
  const isAndroid = Platform.OS === 'android';
  const steps = isAndroid ? ANDROID_STEPS : IOS_STEPS;
  return (
    <Screen header={<StackHeader title={t('settings.widgetTips.title')} />}>
      <HomeScreenIllustration appIconRadius={isAndroid ? radius.pill : radius.field} />
      <View style={styles.introduction}>
        <Heading>{t('settings.widgetTips.heading')}</Heading>
        <Text isSecondary>{t('settings.widgetTips.message')}</Text>
      </View>
      <Section title={t('settings.widgetTips.stepsTitle')}>
        <Card>
          <IconList items={steps.map(({ textKey, ...step }) => ({ ...step, text: t(textKey) }))} />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs, marginTop: spacing.sm } });
