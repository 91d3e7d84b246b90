import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RoundIconButton } from '../common/RoundIconButton';
import { Section } from '../common/Section';
import { SectionPlaceholder } from '../common/SectionPlaceholder';

export function LeadNotesSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();

  const editButton = (
    <RoundIconButton
      variant="tinted"
      icon="create-outline"
      label={t('details.editNotes')}
      onPress={() => navigation.navigate('LeadForm', { leadId: lead.id, initialFocus: 'notes' })}
    />
  );

  return (
    <Section title={t('fields.notes')} action={editButton}>
      {lead.notes ? (
        <Card>
          <AppText selectable>{lead.notes}</AppText>
        </Card>
      ) : (
        <SectionPlaceholder icon="document-text-outline" message={t('details.noNotes')} />
      )}
    </Section>
  );
}
