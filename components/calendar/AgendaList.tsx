import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import type { LocalDay } from '../../utils/localDays';
import type { Lead, Visit } from '../../utils/records';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { SyncRefreshControl } from '../common/SyncRefreshControl';
import { LeadListCard } from '../leads/LeadListCard';
import { VisitListCard } from '../visits/VisitListCard';

export type AgendaListRef = FlashListRef<Visit | Lead>;

interface AgendaListProps {
  ref?: Ref<AgendaListRef>;
  /** Visits, and leads to follow up. */
  records: readonly (Visit | Lead)[];
  today: LocalDay;
  isDateHidden?: boolean;
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function AgendaList({
  ref,
  records,
  today,
  isDateHidden,
  header,
  emptyState,
}: AgendaListProps): ReactElement {
  function renderRecord({ item }: { item: Visit | Lead }): ReactElement {
    return (
      <View className="px-6 pb-3">
        {isVisit(item) ? (
          <VisitListCard visit={item} isDateHidden={isDateHidden} />
        ) : (
          <LeadListCard lead={item} today={today} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={records}
      renderItem={renderRecord}
      keyExtractor={(record) => record.id}
      getItemType={(record) => (isVisit(record) ? 'visit' : 'lead')}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function isVisit(record: Visit | Lead): record is Visit {
  return 'startAt' in record;
}
