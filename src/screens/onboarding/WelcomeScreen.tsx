import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { radius, spacing, useColors } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Pager } from './Pager';
import { WELCOME_PAGES } from './welcomePages';

function PageIndicator({ pageIndex }: { pageIndex: number }): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const label = t('onboarding.pageIndicator', {
    page: pageIndex + 1,
    pageCount: WELCOME_PAGES.length,
  });
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {WELCOME_PAGES.map((_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? colors.primary : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const { t } = useI18n();
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage(): void {
    if (pageIndex < WELCOME_PAGES.length - 1) setPageIndex(pageIndex + 1);
    else navigation.navigate('Disclaimer');
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          <PageIndicator pageIndex={pageIndex} />
          <Button label={t('common.continue')} onPress={showNextPage} />
        </>
      }
    >
      <Pager pages={WELCOME_PAGES} pageIndex={pageIndex} onPageChange={setPageIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: spacing.md },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  currentDot: { width: 22 },
});
