import backup from './backup.json';
import carePlan from './carePlan.json';
import common from './common.json';
import help from './help.json';
import helpCards from './helpCards.json';
import legal from './legal.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import pro from './pro.json';
import progress from './progress.json';
import prompts from './prompts.json';
import settings from './settings.json';
import specialDays from './specialDays.json';
import today from './today.json';
import topicKeywords from './topicKeywords.json';
import widget from './widget.json';

export default {
  common,
  onboarding,
  today,
  help,
  carePlan,
  specialDays,
  progress,
  pro,
  settings,
  backup,
  legal,
  notifications,
  widget,
  prompts,
  helpCards,
  topicKeywords,
};
