import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useVisitForm } from '../../hooks/visits/useVisitForm';
import { showSuccessToast } from '../../services/toast';
import { getLocalDay, type LocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import type { VisitFields, VisitFormDefaults } from '../../utils/visits/visitFormSchema';
import { ActionButton } from '../common/ActionButton';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { OverlapNotice } from './OverlapNotice';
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
  const { form, saveVisit } = useVisitForm(visit, defaults);
  const { control } = form;
  const { submit, isSubmitting, discardGuard } = useFormSubmit(form, saveAndLeave);
  // After a deletion from this form, the screen is no longer focused.
  const isDeletedElsewhere = useIsFocused() && isEditing && !visit;

  async function saveAndLeave(fields: VisitFields): Promise<void> {
    await saveVisit(fields);
    showSuccessToast(t('form.saved'));
    discardGuard.closeForm(() => onSaved(getLocalDay(new Date(fields.startAt))));
  }

  // The overlap warning is above Save, where it cannot be scrolled out of view.
  const footer = (
    <View className="flex-1 gap-3">
      {/* Once it is saved, a new visit would overlap itself. */}
      {!isSubmitting && <OverlapNotice control={control} visitId={visit?.id} />}
      <ActionButton label={t('common:actions.save')} isLoading={isSubmitting} onPress={submit} />
    </View>
  );

  return (
    <FormScreen
      title={t(isEditing ? 'form.editTitle' : 'newVisit')}
      discardGuard={discardGuard}
      footer={footer}>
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
          onLeave={discardGuard.closeForm}
        />
      )}
    </FormScreen>
  );
}
