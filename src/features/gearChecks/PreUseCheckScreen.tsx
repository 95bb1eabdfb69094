import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { useAccessLossPostponement } from '../../components/form/useAccessLossPostponement';
import { DISCARD_CONFIRMATION, useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { useConfirmation } from '../../components/overlays/confirmation';
import { Screen } from '../../components/screen/Screen';
import type { DraftResult } from '../../domain/rules/inspectionDraft';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { MEMBER_SCOPE_KEY, ScopePicker, type GearScope } from '../gear';
import { createDraftItems } from './checklistEntries';
import { ChecklistScreen } from './ChecklistScreen';
import { ScopeList } from './ScopeList';
import type { DraftEditor } from './useChecklist';
import { useInspectableGear } from './useInspectableGear';

const TITLE = 'Pre-use check';

interface PreUseChecklistProps {
  scope: GearScope;
  scopes: readonly GearScope[];
  onChangeScope: (scopeKey: string) => void;
}

/** Its passes are not persisted: resumed on another day, they would vouch for unchecked gear. */
function PreUseChecklist({ scope, scopes, onChangeScope }: PreUseChecklistProps): ReactNode {
  const { generateId } = useServices();
  const date = useCurrentDate();
  const inspectorId = useCurrentMember().id;
  const requestConfirmation = useConfirmation();
  const [items] = useState(() => createDraftItems(scope.entries, generateId));
  const [results, setResults] = useState<DraftResult[]>([]);
  const markSaved = useDiscardPrompt(results.length > 0);
  useAccessLossPostponement(results.length > 0);

  async function changeScope({ key }: GearScope): Promise<void> {
    if (key === scope.key) return;
    if (results.length === 0 || (await requestConfirmation(DISCARD_CONFIRMATION)))
      onChangeScope(key);
  }

  const editor: DraftEditor = {
    draft: { kind: 'pre_use', date, inspectorId, inspectorName: null, items },
    results,
    async saveResult(result) {
      setResults((previousResults) => [...previousResults, result]);
      return true;
    },
    removeResult(inspectionId) {
      setResults((previousResults) => previousResults.filter(({ id }) => id !== inspectionId));
    },
    async closeDraft() {
      markSaved();
      return true;
    },
  };

  return (
    <ChecklistScreen title={TITLE} editor={editor}>
      <ScopePicker scopes={scopes} selectedScope={scope} onSelect={changeScope} />
      <AppText variant="secondary">
        Look over each item before you use it. A fail quarantines it. A pass doesn’t count as its
        full inspection.
      </AppText>
    </ChecklistScreen>
  );
}

export function PreUseCheckScreen(): ReactNode {
  const params = useLocalSearchParams<{ scopeKey?: string }>();
  const { scopes } = useInspectableGear();
  const [scopeKey, setScopeKey] = useState(params.scopeKey ?? MEMBER_SCOPE_KEY);
  const scope = scopes.find(({ key }) => key === scopeKey);
  if (scope) {
    return (
      <PreUseChecklist key={scopeKey} scope={scope} scopes={scopes} onChangeScope={setScopeKey} />
    );
  }

  const header = (
    <AppText variant="title" role="heading">
      Which kit are you using?
    </AppText>
  );
  return (
    <Screen title={TITLE} variant="modal" isScrollable={false}>
      <ScopeList scopes={scopes} header={header} onSelect={({ key }) => setScopeKey(key)} />
    </Screen>
  );
}
