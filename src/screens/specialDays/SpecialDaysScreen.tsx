import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sortSpecialDays } from '../../domain/specialDays';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { IntroCard } from '../../ui/IntroCard';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, screenStyles } from '../../ui/Screen';
import { spacing } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { PermissionBanner } from '../common/PermissionBanner';
import { useOpenProSheet } from '../common/useOpenProSheet';
import { SpecialDayCard } from './SpecialDayCard';

function ListHeader(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.listHeader}>
      <PermissionBanner />
      <IntroCard
        illustration="appreciate"
        title={t('specialDays.intro.title')}
        message={t('specialDays.intro.message')}
      />
    </View>
  );
}

function HeadsUpOffer(): ReactElement {
  const { t } = useI18n();
  const openProSheet = useOpenProSheet();
  return (
    <ListGroup>
      <ListRow
        icon={BellRing}
        title={t('specialDays.offer.title')}
        description={t('specialDays.offer.description')}
        onPress={() => openProSheet('headsUp')}
      />
    </ListGroup>
  );
}

export function SpecialDaysScreen({ navigation }: RouteProps<'SpecialDays'>): ReactElement {
  const { t } = useI18n();
  const isPro = useAppState((state) => state.isPro);
  const today = useAppState((state) => state.today);
  const specialDays = useAppState((state) => state.specialDays);
  const sortedDays = useMemo(() => sortSpecialDays(specialDays, today), [specialDays, today]);
  const isEmpty = sortedDays.length === 0;

  return (
    <Screen
      isScrollable={isEmpty}
      header={<StackHeader title={t('specialDays.title')} />}
      footer={
        <Button
          label={t('specialDays.add')}
          icon={Plus}
          onPress={() => navigation.navigate('SpecialDayForm')}
        />
      }
    >
      {isEmpty ? (
        <IllustratedMessage
          illustration="appreciate"
          title={t('specialDays.empty.title')}
          message={t('specialDays.empty.message')}
        />
      ) : (
        <FlatList
          data={sortedDays}
          renderItem={({ item }) => <SpecialDayCard specialDay={item} />}
          ListHeaderComponent={ListHeader}
          ListFooterComponent={isPro ? undefined : HeadsUpOffer}
          contentContainerStyle={screenStyles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md } });
