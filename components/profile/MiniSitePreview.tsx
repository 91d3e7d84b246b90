import Ionicons from '@expo/vector-icons/Ionicons';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { useMediaUrl } from '../../hooks/usePublicUrls';
import { useAgent, useRecords } from '../../hooks/useRecords';
import { buildMiniSitePalette, type MiniSitePalette } from '../../utils/account/miniSiteTheme';
import type { Agent } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface PreviewPartProps {
  palette: MiniSitePalette;
}

/** A miniature of the public profile page. It follows `theme`, not the app's color scheme. */
export function MiniSitePreview({ theme }: { theme: Agent['theme'] }): ReactElement {
  const { t } = useTranslation('profile');
  const palette = buildMiniSitePalette(theme);
  return (
    <View
      accessible
      role="img"
      aria-label={t('style.preview.label')}
      style={SHADOWS.raised}
      className="rounded-3xl bg-card p-1">
      <View
        style={{ backgroundColor: palette.background }}
        className="overflow-hidden rounded-[20px]">
        <PreviewHeader palette={palette} />
        <PreviewProperty palette={palette} />
      </View>
    </View>
  );
}

function PreviewHeader({ palette }: PreviewPartProps): ReactElement {
  const { name, photoStorageKey } = useAgent();
  const getMediaUrl = useMediaUrl();
  return (
    <View
      testID="preview-header"
      style={{ backgroundColor: palette.primary }}
      className="flex-row items-center gap-3 p-4">
      <Avatar name={name} photoUrl={photoStorageKey && getMediaUrl(photoStorageKey, 480)} />
      <AppText
        variant="header"
        numberOfLines={1}
        style={{ color: palette.onPrimary }}
        className="flex-1">
        {name}
      </AppText>
      <Ionicons name="logo-whatsapp" size={24} color={palette.onPrimary} />
    </View>
  );
}

function PreviewProperty({ palette }: PreviewPartProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const getMediaUrl = useMediaUrl();
  const property = useRecords('property').find(({ status }) => status === 'active');
  const coverPhoto = property?.photos[0];

  return (
    <View
      style={{ backgroundColor: palette.card, borderColor: palette.border }}
      className="m-4 flex-row overflow-hidden rounded-2xl border">
      <View
        style={{ backgroundColor: palette.subtle }}
        className="min-h-24 w-2/5 items-center justify-center">
        <Ionicons name="home-outline" size={28} color={palette.muted} />
        {coverPhoto && (
          <Image source={getMediaUrl(coverPhoto.storageKey, 480)} className="absolute inset-0" />
        )}
      </View>
      <View className="flex-1 items-start justify-center gap-1.5 p-3">
        <View style={{ backgroundColor: palette.accent }} className="rounded-full px-2.5 py-1">
          <AppText variant="caption" weight="bold" style={{ color: palette.onAccent }}>
            {t(`common:transaction.${property?.transaction ?? 'sale'}`)}
          </AppText>
        </View>
        <AppText
          variant="small"
          weight="bold"
          numberOfLines={2}
          style={{ color: palette.foreground }}>
          {property?.title ?? t('style.preview.noProperty')}
        </AppText>
      </View>
    </View>
  );
}
