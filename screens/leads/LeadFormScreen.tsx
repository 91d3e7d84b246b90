import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/common/ActionButton';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { ContactSection } from '../../components/leadForm/ContactSection';
import { PreferencesSection } from '../../components/leadForm/PreferencesSection';
import { ProgressSection } from '../../components/leadForm/ProgressSection';
import { useLeadForm } from '../../hooks/leads/useLeadForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { showSuccessToast } from '../../services/toast';
import type { LeadFormValues } from '../../utils/leads/leadFormSchema';

export function LeadFormScreen({ navigation, route }: ScreenProps<'LeadForm'>): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const { leadId, initialFocus } = route.params ?? {};
  const { form, isLeadDeleted, saveLead } = useLeadForm(leadId);
  const { submit, isSubmitting, discardGuard } = useFormSubmit(form, saveAndLeave);

  async function saveAndLeave(values: LeadFormValues): Promise<void> {
    const savedLeadId = await saveLead(values);
    showSuccessToast(t('form.saved'));
    if (savedLeadId === leadId) {
      discardGuard.closeForm();
    } else {
      discardGuard.closeForm(() => navigation.replace('LeadDetails', { leadId: savedLeadId }));
    }
  }

  const saveButton = (
    <ActionButton
      label={t('common:actions.save')}
      isLoading={isSubmitting}
      onPress={submit}
      className="flex-1"
    />
  );

  return (
    <FormScreen
      title={t(leadId ? 'form.editTitle' : 'form.createTitle')}
      discardGuard={discardGuard}
      footer={saveButton}>
      {isLeadDeleted && <Notice tone="warning" message={t('form.deletedMeanwhile')} />}
      <ContactSection form={form} leadId={leadId} />
      <PreferencesSection control={form.control} shouldFocusBudget={initialFocus === 'budget'} />
      <ProgressSection control={form.control} shouldFocusNotes={initialFocus === 'notes'} />
    </FormScreen>
  );
}
