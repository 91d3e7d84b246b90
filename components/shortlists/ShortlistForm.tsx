import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMatchingProperties } from '../../hooks/leads/useMatchingProperties';
import { useShortlistCreation, useShortlistSharing } from '../../hooks/leads/useShortlists';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { usePropertiesByIds } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useSync';
import { showFailureToast } from '../../services/toast';
import type { Lead } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { Notice } from '../common/Notice';
import { StackScreen } from '../common/StackScreen';
import { ShortlistPropertyList } from './ShortlistPropertyList';

const PRESELECTED_MATCH_COUNT = 5;

export function ShortlistForm({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('shortlists');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createShortlist = useShortlistCreation(lead.id);
  const shareShortlist = useShortlistSharing(lead);
  const matchingProperties = useMatchingProperties(lead).map((match) => match.property);

  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const preselectedIds = matchingProperties.slice(0, PRESELECTED_MATCH_COUNT).map(({ id }) => id);
  // A sync can deactivate or delete a selected property while the form is open.
  const selectedIds = usePropertiesByIds(editedIds ?? preselectedIds)
    .filter((property) => property.status === 'active')
    .map((property) => property.id);
  const discardGuard = useDiscardGuard(editedIds !== null);

  async function sendShortlist(): Promise<void> {
    const shortlist = await createShortlist(selectedIds);
    // The agent can leave during a slow request; the lead's detail then offers Resend.
    if (!navigation.isFocused()) return;
    discardGuard.closeForm();
    await shareShortlist(shortlist);
  }

  const sendAction = useOnlineAction(sendShortlist, { onError: showFailureToast });

  return (
    <StackScreen title={t('form.title')}>
      <ShortlistPropertyList
        matchingProperties={matchingProperties}
        selectedIds={selectedIds}
        onChange={setEditedIds}
      />
      <BottomBar>
        <View className="flex-1 gap-2">
          {!isOnline && <Notice tone="warning" message={t('form.offline')} />}
          <AppText variant="small" color="muted" numberOfLines={1} className="text-center">
            {selectedIds.length > 0
              ? t('form.selection', { count: selectedIds.length, name: lead.name })
              : t('form.noSelection')}
          </AppText>
          <ActionButton
            icon={lead.phone ? 'logo-whatsapp' : 'share-outline'}
            label={t(lead.phone ? 'form.sendByWhatsApp' : 'form.shareLink')}
            isLoading={sendAction.isRunning}
            isDisabled={selectedIds.length === 0}
            onPress={sendAction.run}
          />
        </View>
      </BottomBar>
      <DiscardChangesDialog discardGuard={discardGuard} />
    </StackScreen>
  );
}
