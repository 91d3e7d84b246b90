import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { usePropertySharing } from '../../hooks/properties/usePropertySharing';
import { useSyncActions } from '../../hooks/useSync';
import type { Property } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Icon, type IconName } from '../common/Icon';

interface CaptionedIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function PropertyActionBar({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useNavigation();
  const shareProperty = usePropertySharing();
  const { syncNow } = useSyncActions();
  const propertyId = property.id;

  async function shareAndRefreshStats(): Promise<void> {
    await shareProperty(property);
    await syncNow();
  }

  return (
    <BottomBar>
      <CaptionedIconButton
        icon="create-outline"
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('PropertyForm', { propertyId })}
      />
      <CaptionedIconButton
        icon="calendar-outline"
        label={t('details.scheduleVisit')}
        onPress={() => navigation.navigate('VisitForm', { propertyId })}
      />
      <ActionButton
        label={t('common:actions.share')}
        variant={property.status === 'active' ? 'primary' : 'secondary'}
        onPress={shareAndRefreshStats}
        className="grow"
      />
    </BottomBar>
  );
}

function CaptionedIconButton({ icon, label, onPress }: CaptionedIconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink items-center justify-center gap-0.5 active:opacity-70">
      <Icon name={icon} size={24} color="primary" />
      <AppText
        variant="caption"
        weight="bold"
        color="primary"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
