import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useVisitForm } from '../../hooks/useVisitForm';
import { showFailureToast, showInvalidFormToast, showToast } from '../../services/toast';
import { getLocalDay, type LocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import type { VisitFields, VisitFormDefaults } from '../../utils/visitFormSchema';
import { ActionButton } from '../common/ActionButton';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { VisitDetailsSection } from './VisitDetailsSection';
import { VisitLeadField } from './VisitLeadField';
import { VisitLinks } from './VisitLinks';
import { VisitPropertyField } from './VisitPropertyField';
import { VisitTimeSection } from './VisitTimeSection';

interface VisitEditorProps {
  /** Undefined for a new visit, and once the edited visit has been deleted. */
  visit: Visit | undefined;
  defaults: VisitFormDefaults;
  isEditing: boolean;
  onSaved: (visitDay: LocalDay) => void;
}

export function VisitEditor({
  visit,
  defaults,
  isEditing,
  onSaved,
}: VisitEditorProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { form, saveVisit } = useVisitForm(visit, defaults);
  const { control, formState } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const discardGuard = useDiscardGuard(isDirty);
  // After a deletion from this form, the screen is no longer focused.
  const isDeletedElsewhere = useIsFocused() && isEditing && !visit;

  async function saveAndLeave(fields: VisitFields): Promise<void> {
    await saveVisit(fields);
    showToast(t('form.saved'));
    discardGuard.allowLeaving();
    onSaved(getLocalDay(new Date(fields.startAt)));
  }

  function leaveWithoutPrompt(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(isEditing ? 'form.editTitle' : 'newVisit')}
      discardGuard={discardGuard}
      footer={
        <ActionButton
          label={t('common:actions.save')}
          // A second tap during the closing transition would otherwise create a second visit.
          isLoading={isSubmitting || isSubmitSuccessful}
          onPress={() =>
            form.handleSubmit(saveAndLeave, showInvalidFormToast)().catch(showFailureToast)
          }
          className="flex-1"
        />
      }>
      {isDeletedElsewhere && <Notice tone="warning" message={t('form.deletedMeanwhile')} />}
      <Section title={t('form.visitSection')}>
        <VisitPropertyField control={control} deletedTitle={visit?.propertyTitle ?? null} />
        <VisitLeadField control={control} />
        {isEditing && <VisitLinks control={control} />}
      </Section>
      <VisitTimeSection control={control} visitId={visit?.id} />
      <VisitDetailsSection control={control} />
      {visit && (
        <DeleteRecordButton
          recordType="visit"
          recordId={visit.id}
          label={t('deletion.action')}
          dialogTitle={t('deletion.title')}
          dialogMessage={t('deletion.message')}
          successMessage={t('deletion.done')}
          onLeave={leaveWithoutPrompt}
        />
      )}
    </FormScreen>
  );
}
