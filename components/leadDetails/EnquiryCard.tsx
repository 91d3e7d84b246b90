import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMarkEnquiryRead } from '../../hooks/leads/useEnquiries';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { getChangedFields } from '../../utils/changedFields';
import { formatLocalDate } from '../../utils/dateFormat';
import type { Enquiry, Lead } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import { ContactDetails } from './ContactDetails';

interface EnquiryCardProps {
  enquiry: Enquiry;
  lead: Lead;
}

export function EnquiryCard({ enquiry, lead }: EnquiryCardProps): ReactElement {
  const { t } = useTranslation('leads');
  const locale = useFormatLocale();
  // The mark stays until the screen closes, although the enquiry is read from the first render.
  const [wasUnread] = useState(!enquiry.isRead);
  useMarkEnquiryRead(enquiry.id);

  const { name, phone, email, message, propertyTitle } = enquiry;
  const detailsNotOnLead = getChangedFields(lead, { name, phone, email });

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="caption" color="muted">
          {formatLocalDate(new Date(enquiry.createdAt), 'dateTime', locale)}
        </AppText>
        {wasUnread && <StatusPill label={t('enquiries.unread')} tone="primary" />}
      </View>
      <AppText variant="small" weight="bold">
        {propertyTitle
          ? t('enquiries.aboutProperty', { title: propertyTitle })
          : t('enquiries.fromProfile')}
      </AppText>
      <AppText selectable color={message ? 'foreground' : 'muted'}>
        {message || t('enquiries.noMessage')}
      </AppText>
      <ContactDetails {...detailsNotOnLead} />
    </Card>
  );
}
