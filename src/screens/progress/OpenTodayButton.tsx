import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme/theme';

/** The action of an empty state that a check-in would fill. */
export function OpenTodayButton(): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('progress.empty.action')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
