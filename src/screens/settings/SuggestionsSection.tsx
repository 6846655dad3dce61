import Hand from 'lucide-react-native/icons/hand';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { updateSettings } from '../../store/commands/settings';
import { useAppState } from '../../store/hooks';
import { selectConstraints } from '../../store/selectors';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useRunCommand } from '../common/useRunCommand';

export function SuggestionsSection(): ReactElement {
  const { t, formatNumber } = useI18n();
  const navigation = useRootNavigation();
  const runCommand = useRunCommand();
  const isApart = useAppState((state) => state.settings.isApart);
  const blockedTopicCount = useAppState((state) => selectConstraints(state).blockedTopics.size);
  return (
    <Section title={t('settings.sections.suggestions')}>
      <ListGroup>
        <ListRow
          icon={Hand}
          title={t('settings.topicsToAvoid')}
          valueText={blockedTopicCount > 0 ? formatNumber(blockedTopicCount) : undefined}
          onPress={() => navigation.navigate('TopicsToAvoid')}
        />
        <SwitchRow
          icon={Route}
          title={t('settings.apart.title')}
          description={t('settings.apart.description')}
          isOn={isApart}
          onChange={(isOn) => runCommand((store) => updateSettings(store, { isApart: isOn }))}
        />
      </ListGroup>
    </Section>
  );
}
