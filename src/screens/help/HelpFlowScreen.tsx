import { usePreventRemove } from '@react-navigation/native';
import { useMachine } from '@xstate/react';
import { useState, type ReactElement } from 'react';
import { flowMachine } from '../../domain/help/flowMachine';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { createHelpFlow } from '../../store/helpFlow';
import { useStore } from '../../store/hooks';
import { useOpenProSheet } from '../common/useOpenProSheet';
import { CardStep } from './CardStep';
import { FlowLayout } from './FlowLayout';
import { NoticeStep } from './NoticeStep';
import { ReplaceStep } from './ReplaceStep';
import { useSaveFlow } from './useSaveFlow';

/** Android's back gesture dispatches `GO_BACK`; the iOS edge swipe dispatches `POP`. */
const SYSTEM_BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function HelpFlowScreen({ navigation, route }: RouteProps<'HelpFlow'>): ReactElement {
  const { situation, memoryId } = route.params;
  const { t } = useI18n();
  const store = useStore();
  const openProSheet = useOpenProSheet();

  const [flow] = useState(() => createHelpFlow(store, situation, memoryId));
  const [snapshot, send] = useMachine(flowMachine, { input: { cardCount: flow.cards.length } });
  const { cardIndex, noticed, replacedMemoryId } = snapshot.context;
  const { saveMemory, replaceMemory } = useSaveFlow(flow, noticed, () =>
    send({ type: 'reachLimit' }),
  );

  const hasPreviousStep = snapshot.can({ type: 'back' });
  const showPreviousStep = (): void => send({ type: 'back' });
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (SYSTEM_BACK_ACTION_TYPES.includes(action.type)) showPreviousStep();
    else navigation.dispatch(action);
  });

  const layoutProps = { flow, cardIndex, onBack: hasPreviousStep ? showPreviousStep : undefined };

  switch (snapshot.value) {
    case 'reading':
      return (
        <FlowLayout
          {...layoutProps}
          primaryAction={{ label: t('help.flow.next'), onPress: () => send({ type: 'next' }) }}
        >
          <CardStep key={cardIndex} flow={flow} cardIndex={cardIndex} />
        </FlowLayout>
      );
    case 'noticing':
      return (
        <FlowLayout
          {...layoutProps}
          primaryAction={{ label: t('common.save'), onPress: saveMemory }}
        >
          <NoticeStep
            situation={situation}
            noticed={noticed}
            onToggle={(observation) => send({ type: 'toggleObservation', observation })}
          />
        </FlowLayout>
      );
    case 'replacing':
      return (
        <FlowLayout
          {...layoutProps}
          primaryAction={{
            label: t('help.limit.replace'),
            isDisabled: !replacedMemoryId,
            onPress: () => replacedMemoryId && replaceMemory(replacedMemoryId),
          }}
        >
          <ReplaceStep
            situation={situation}
            selectedMemoryId={replacedMemoryId}
            onSelect={(id) => send({ type: 'selectMemory', memoryId: id })}
            onOpenPro={() => openProSheet('helpMemories', saveMemory)}
          />
        </FlowLayout>
      );
  }
}
