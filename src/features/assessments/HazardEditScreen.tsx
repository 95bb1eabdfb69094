import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DeferredContent } from '../../components/DeferredContent';
import { DeleteMenu } from '../../components/DeleteMenu';
import { FormScreen } from '../../components/form/FormScreen';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { HAZARD_CATEGORIES, type Assessment, type Hazard } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';
import { useRecord } from '../../sync/workspaceHooks';
import { ControlFields } from './ControlFields';
import { DescriptionFields } from './DescriptionFields';
import type { HazardValues } from './hazardFormSchema';
import type { HazardFormParams } from './openHazardForm';
import { ResidualScoreFields, ScoreFields } from './ScoreFields';
import { useHazardForm } from './useHazardForm';

function HazardMenu({ hazard: { id, description } }: { hazard: Hazard }): ReactNode {
  return (
    <DeleteMenu
      title={description}
      noun="hazard"
      message={`“${description}” and its controls will be taken off this risk assessment.`}
      mutation={{ type: 'deleteHazard', payload: { id } }}
    />
  );
}

interface HazardEditFormProps {
  assessment: Assessment;
  initialHazard: Partial<Hazard>;
  /** Undefined for a new hazard, and for one that another phone removed while the form was open. */
  storedHazard: Hazard | undefined;
}

function HazardEditForm({
  assessment,
  initialHazard,
  storedHazard,
}: HazardEditFormProps): ReactNode {
  const { clock } = useServices();
  const newId = useRecordId();
  const form = useHazardForm(initialHazard);
  const saveInput = useSaveInput();
  const [initialStatus] = useState(assessment.status);
  const isReport = assessment.status === 'signed';

  function saveHazard(values: HazardValues): Promise<boolean> {
    const payload = { ...values, id: storedHazard?.id ?? newId, assessmentId: assessment.id };
    return saveInput([{ type: 'saveHazard', payload }]);
  }

  function reportHazard(values: HazardValues): Promise<boolean> {
    const reportedAt = clock.getCurrentTime().toISOString();
    const payload = { ...values, id: newId, jobId: assessment.jobId, reportedAt };
    return saveInput([{ type: 'reportHazard', payload }], () =>
      showToast('Reported. Tell the crew on site too.'),
    );
  }

  return (
    <FormScreen
      title={isReport ? 'Report a hazard' : 'Hazard'}
      form={form}
      saveLabel={isReport ? 'Report hazard' : 'Save hazard'}
      onSave={isReport ? reportHazard : saveHazard}
      headerActions={!isReport && storedHazard && <HazardMenu hazard={storedHazard} />}
      footerContent={
        isReport &&
        initialStatus === 'draft' && (
          <Notice
            tone="warning"
            message="The assessment has just been signed off, so this will be saved as a hazard report."
          />
        )
      }
    >
      <DescriptionFields form={form} initialHazard={initialHazard} />
      <ScoreFields form={form} isReport={isReport} />
      <ControlFields form={form} />
      <DeferredContent>
        {initialStatus === 'draft' && <ResidualScoreFields form={form} />}
      </DeferredContent>
    </FormScreen>
  );
}

export function HazardEditScreen(): ReactNode {
  const params = useLocalSearchParams<HazardFormParams>();
  const assessment = useFormRecord('assessment', params.assessmentId);
  const storedHazard = useRecord('hazard', params.id);
  // The form keeps its input if another phone deletes the hazard or signs off without it.
  const [hazardAtMount] = useState(storedHazard);
  if (assessment === undefined) return <DeletedRecordScreen title="Risk assessment" />;
  if (params.id !== undefined && !hazardAtMount) return <DeletedRecordScreen title="Hazard" />;

  const category = HAZARD_CATEGORIES.find((value) => value === params.category);
  const initialHazard = hazardAtMount ?? { category, description: params.description };
  return <HazardEditForm {...{ assessment, initialHazard, storedHazard }} />;
}
