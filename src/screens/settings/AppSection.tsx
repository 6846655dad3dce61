import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useRunCommand } from '../common/useRunCommand';

const LEGAL_PAGES = [
  { page: 'disclaimer', icon: Info },
  { page: 'privacy', icon: ShieldCheck },
  { page: 'terms', icon: FileText },
] as const;

export function AppSection(): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const runCommand = useRunCommand();

  function openLanguageSettings(): Promise<void> {
    return runCommand(
      ({ services }) => services.localization.openLanguageSettings(),
      t('common.openFailed'),
    );
  }

  return (
    <Section title={t('settings.sections.app')}>
      <ListGroup>
        <ListRow
          icon={LayoutGrid}
          title={t('settings.widgetTips.title')}
          onPress={() => navigation.navigate('WidgetTips')}
        />
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          valueText={t('common.languageName')}
          accessory="external"
          onPress={openLanguageSettings}
        />
        {LEGAL_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`settings.${page}`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
