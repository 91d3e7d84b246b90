import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAgent, useRecords } from '../../hooks/useRecords';
import type { LeadFormValues } from '../../utils/leads/leadFormSchema';
import { parseContactFields } from '../../utils/leads/leadFormValues';
import { Notice } from '../common/Notice';

interface DuplicateLeadNoticeProps {
  control: Control<LeadFormValues>;
  name: 'phone' | 'email';
  /** The lead being edited, which is not its own duplicate. */
  leadId: string | undefined;
}

/** Only a warning: members of a family can share a phone or an e-mail. */
export function DuplicateLeadNotice({
  control,
  name,
  leadId,
}: DuplicateLeadNoticeProps): ReactElement | null {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { countryCode } = useAgent();
  const leads = useRecords('lead');
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });

  const value = parseContactFields({ phone, email }, countryCode)[name];
  const duplicate = value && leads.find((lead) => lead[name] === value && lead.id !== leadId);
  if (!duplicate) return null;

  return (
    <Notice
      tone="warning"
      message={t(`form.duplicate.${name}`, { name: duplicate.name })}
      action={{
        label: t('form.openDuplicate'),
        onPress: () => navigation.navigate('LeadDetails', { leadId: duplicate.id }),
      }}
    />
  );
}
