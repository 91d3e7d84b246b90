import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShortlistSharing } from '../../hooks/leads/useShortlists';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { usePropertiesByIds } from '../../hooks/useRecords';
import { formatLocalDate } from '../../utils/dateFormat';
import type { Lead, Shortlist } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import { PendingMark } from '../sync/PendingMark';
import { RevokeShortlistButton } from './RevokeShortlistButton';
import { ShortlistAnswerRow } from './ShortlistAnswerRow';

interface ShortlistCardProps {
  shortlist: Shortlist;
  lead: Lead;
}

export function ShortlistCard({ shortlist, lead }: ShortlistCardProps): ReactElement {
  const { t } = useTranslation('shortlists');
  const locale = useFormatLocale();
  const properties = usePropertiesByIds(shortlist.propertyIds);
  const shareShortlist = useShortlistSharing(lead);
  const date = formatLocalDate(new Date(shortlist.createdAt), 'date', locale);
  // The server assigns the token, so a shortlist that is still in the outbox has no link.
  const hasLink = shortlist.token !== '';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <AppText variant="small" weight="semibold" color="muted" className="flex-1">
          {`${date} · ${t('propertyCount', { count: properties.length })}`}
        </AppText>
        <PendingMark recordId={shortlist.id} />
        {shortlist.isRevoked && <StatusPill label={t('revocation.status')} tone="error" />}
      </View>
      {properties.map((property) => (
        <ShortlistAnswerRow key={property.id} shortlist={shortlist} property={property} />
      ))}
      {!shortlist.isRevoked && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <RevokeShortlistButton shortlistId={shortlist.id} className="grow" />
          <ActionButton
            variant="outline"
            size="small"
            icon="paper-plane-outline"
            label={t('resend')}
            isDisabled={!hasLink}
            onPress={() => shareShortlist(shortlist)}
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}
