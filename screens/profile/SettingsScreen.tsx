import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignOutDialog } from '../../components/auth/SignOutDialog';
import { AppText } from '../../components/common/AppText';
import { MenuCard } from '../../components/common/MenuCard';
import { MenuRow } from '../../components/common/MenuRow';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { DeleteAccountDialog } from '../../components/profile/DeleteAccountDialog';
import { ReminderSettingsSection } from '../../components/reminders/ReminderSettingsSection';
import { useAgent } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useUnsyncedCount } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { getAppVersion } = useServices();
  const { email } = useAgent();
  const unsyncedCount = useUnsyncedCount();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <ScrollScreen title={t('title')}>
      <ReminderSettingsSection />
      <Section title={t('data.title')}>
        <MenuCard>
          <MenuRow
            icon="sync-outline"
            label={t('data.unsynced')}
            value={unsyncedCount > 0 ? String(unsyncedCount) : t('data.noUnsynced')}
            onPress={() => navigation.navigate('UnsyncedChanges')}
          />
          <MenuRow
            icon="person-add-outline"
            label={t('data.importLeads')}
            onPress={() => navigation.navigate('LeadImport')}
          />
          <MenuRow
            icon="download-outline"
            label={t('data.export')}
            onPress={() => navigation.navigate('DataExport')}
          />
        </MenuCard>
      </Section>
      <Section title={t('account.title')}>
        <MenuCard>
          <MenuRow
            icon="log-out-outline"
            label={t('auth:signOut.action')}
            onPress={() => setOpenDialog('signOut')}
          />
          <MenuRow
            icon="trash-outline"
            label={t('deletion.action')}
            isDestructive
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </MenuCard>
      </Section>
      <View>
        <AppText variant="small" color="muted" className="text-center">
          {t('account.signedInAs', { email })}
        </AppText>
        <AppText variant="small" color="muted" className="text-center">
          {t('version', { version: getAppVersion() })}
        </AppText>
      </View>
      <SignOutDialog
        isVisible={openDialog === 'signOut'}
        unsyncedCount={unsyncedCount}
        onClose={() => setOpenDialog(null)}
      />
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog onClose={() => setOpenDialog(null)} />
      )}
    </ScrollScreen>
  );
}
