import helpCards from './helpCards.json';
import prompts from './prompts.json';
import topicKeywords from './topicKeywords.json';
import ui from './ui.json';

export default { ...ui, prompts, helpCards, topicKeywords };
