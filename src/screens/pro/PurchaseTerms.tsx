import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PurchaseTermsProps {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore(): void;
}

/** What both stores require beside an offer: renewal terms, Restore, Terms and Privacy. */
export function PurchaseTerms({
  isRestoring,
  isRestoreDisabled,
  onRestore,
}: PurchaseTermsProps): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <View style={styles.container}>
      <Text variant="caption" align="center" isSecondary>
        {t('pro.renewalTerms')}
      </Text>
      <View style={styles.links}>
        <Button
          label={t('pro.restore')}
          variant="text"
          isBusy={isRestoring}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
          isCompact
        />
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            label={t(`legal.${page}.title`)}
            variant="text"
            onPress={() => navigation.navigate('Legal', { page })}
            isCompact
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
