import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePublicUrls } from '../../hooks/usePublicUrls';
import { useServices } from '../../hooks/useServices';
import { showFailureToast, showToast } from '../../services/toast';
import { addPreviewParameter } from '../../utils/publicUrls';
import { formatUrl } from '../../utils/urlFormat';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';

export function MiniSiteLinkCard(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { clipboard, linking, sharing } = useServices();
  const { profileUrl } = usePublicUrls();

  function openMiniSite(): void {
    linking.openUrl(addPreviewParameter(profileUrl)).catch(showFailureToast);
  }

  function copyLink(): void {
    clipboard.copyText(profileUrl).then(() => showToast(t('common:linkCopied')), showFailureToast);
  }

  function shareLink(): void {
    sharing.shareLink({ url: profileUrl, message: t('link.shareMessage') }).catch(showFailureToast);
  }

  return (
    <Card variant="raised" className="gap-3">
      <Pressable
        role="link"
        aria-label={t('link.open')}
        aria-valuetext={formatUrl(profileUrl)}
        onPress={openMiniSite}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70">
        <IconBadge icon="globe-outline" />
        <View className="flex-1">
          <AppText variant="label">{t('link.title')}</AppText>
          <AppText variant="small" weight="semibold" color="primary">
            {formatUrl(profileUrl)}
          </AppText>
        </View>
        <Icon name="open-outline" color="muted" />
      </Pressable>
      <View className="flex-row flex-wrap gap-3">
        <ActionButton
          label={t('common:actions.copy')}
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={copyLink}
          className="grow"
        />
        <ActionButton
          label={t('common:actions.share')}
          icon="share-social-outline"
          size="small"
          onPress={shareLink}
          className="grow"
        />
      </View>
    </Card>
  );
}
