import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Hero } from '../../components/common/Hero';
import { MenuCard } from '../../components/common/MenuCard';
import { MenuRow } from '../../components/common/MenuRow';
import { Notice } from '../../components/common/Notice';
import { PublicLinkCard } from '../../components/common/PublicLinkCard';
import { StatusBarBackdrop } from '../../components/common/StatusBarBackdrop';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { AgentPhotoEditor } from '../../components/profile/AgentPhotoEditor';
import { AgentSummary } from '../../components/profile/AgentSummary';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { usePlan } from '../../hooks/account/usePlan';
import { usePublicUrls } from '../../hooks/usePublicUrls';
import { useAgent } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/routes';
import { showFailureToast } from '../../services/toast';

export function AgentProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['profile', 'plan', 'settings']);
  const agent = useAgent();
  const { tier } = usePlan();
  const { profileUrl } = usePublicUrls();
  const { sharing } = useServices();

  function shareProfile(): void {
    sharing.shareLink({ url: profileUrl, message: t('link.shareMessage') }).catch(showFailureToast);
  }

  return (
    <View className="flex-1 bg-background">
      <ScrollView refreshControl={<SyncRefreshControl />}>
        <Hero className="h-24" />
        <View className="-mt-16 gap-3 px-6 pb-4">
          <AgentPhotoEditor />
          <AgentSummary agent={agent} />
        </View>
        <UnsyncedChangesNotice />
        <View className="gap-4 px-6 pb-6">
          {agent.phone === null && (
            <Notice
              tone="warning"
              message={t('missingPhone.message')}
              action={{
                label: t('missingPhone.action'),
                onPress: () => navigation.navigate('ProfileForm', { initialFocus: 'phone' }),
              }}
            />
          )}
          <PublicLinkCard title={t('link.title')} url={profileUrl} onShare={shareProfile} />
          <MenuCard>
            <MenuRow
              icon="person-outline"
              label={t('form.title')}
              onPress={() => navigation.navigate('ProfileForm')}
            />
            <MenuRow
              icon="color-palette-outline"
              label={t('style.title')}
              onPress={() => navigation.navigate('MiniSiteStyle')}
            />
            <MenuRow
              icon="diamond-outline"
              label={t('plan:title')}
              value={t(`plan:tier.${tier}`)}
              onPress={() => navigation.navigate('Plan')}
            />
            <MenuRow
              icon="settings-outline"
              label={t('settings:title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </MenuCard>
        </View>
      </ScrollView>
      <StatusBarBackdrop />
    </View>
  );
}
