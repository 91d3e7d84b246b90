import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteRecordButton } from '../../components/common/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { RoundIconButton } from '../../components/common/RoundIconButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ContactButtons } from '../../components/leadDetails/ContactButtons';
import { ContactDetails } from '../../components/leadDetails/ContactDetails';
import { DueFollowUpRow } from '../../components/leadDetails/DueFollowUpRow';
import { EnquiriesSection } from '../../components/leadDetails/EnquiriesSection';
import { LeadFooterActions } from '../../components/leadDetails/LeadFooterActions';
import { LeadHeader } from '../../components/leadDetails/LeadHeader';
import { LeadNotesSection } from '../../components/leadDetails/LeadNotesSection';
import { LeadProgressSection } from '../../components/leadDetails/LeadProgressSection';
import { LeadVisitsSection } from '../../components/leadDetails/LeadVisitsSection';
import { LinkedPropertiesSection } from '../../components/leadDetails/LinkedPropertiesSection';
import { MatchingPropertiesSection } from '../../components/leadDetails/MatchingPropertiesSection';
import { ShortlistsSection } from '../../components/shortlists/ShortlistsSection';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function LeadDetailsScreen({ navigation, route }: ScreenProps<'LeadDetails'>): ReactElement {
  const { t } = useTranslation('leads');
  const { leadId } = route.params;
  const lead = useRecord('lead', leadId);

  if (!lead) {
    return (
      <MissingRecordScreen headerTitle={t('details.title')} title={t('details.missingTitle')} />
    );
  }

  const editButton = (
    <RoundIconButton
      icon="create-outline"
      color="onBrand"
      label={t('details.edit')}
      onPress={() => navigation.navigate('LeadForm', { leadId })}
    />
  );

  return (
    <ScrollScreen
      title={t('details.title')}
      headerAction={editButton}
      footer={<LeadFooterActions lead={lead} />}>
      <View className="gap-4">
        <LeadHeader lead={lead} />
        <View className="gap-2">
          <ContactDetails phone={lead.phone} email={lead.email} />
        </View>
        <ContactButtons phone={lead.phone} email={lead.email} />
        <DueFollowUpRow lead={lead} />
      </View>
      <EnquiriesSection lead={lead} />
      <LeadProgressSection lead={lead} />
      <LeadNotesSection lead={lead} />
      <ShortlistsSection lead={lead} />
      <LeadVisitsSection lead={lead} />
      <LinkedPropertiesSection lead={lead} />
      <MatchingPropertiesSection lead={lead} />
      <DeleteRecordButton
        recordType="lead"
        recordId={leadId}
        label={t('deletion.action')}
        dialogTitle={t('deletion.title', { name: lead.name })}
        dialogMessage={t('deletion.message')}
        successMessage={t('deletion.done')}
        onLeave={navigation.goBack}
      />
    </ScrollScreen>
  );
}
