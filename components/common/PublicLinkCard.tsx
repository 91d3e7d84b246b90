import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { showFailureToast, showSuccessToast } from '../../services/toast';
import { addPreviewParameter, formatUrl } from '../../utils/publicUrls';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

interface PublicLinkCardProps {
  title: string;
  url: string;
  onShare?: () => void;
}

/** One of the agent's own pages, with Copy and Share. Opening it counts no view. */
export function PublicLinkCard({ title, url, onShare }: PublicLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, linking } = useServices();

  function openPage(): void {
    linking.openUrl(addPreviewParameter(url)).catch(showFailureToast);
  }

  function copyLink(): void {
    clipboard.copyText(url).then(() => showSuccessToast(t('linkCopied')), showFailureToast);
  }

  return (
    <Card variant="raised" className="gap-3">
      <Pressable
        role="link"
        aria-label={title}
        aria-valuetext={formatUrl(url)}
        onPress={openPage}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70">
        <IconBadge icon="globe-outline" />
        <View className="flex-1">
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" weight="semibold" color="primary">
            {formatUrl(url)}
          </AppText>
        </View>
        <Icon name="open-outline" color="muted" />
      </Pressable>
      <View className="flex-row flex-wrap gap-3">
        <ActionButton
          label={t('actions.copy')}
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={copyLink}
          className="grow"
        />
        {onShare && (
          <ActionButton
            label={t('actions.share')}
            icon="share-social-outline"
            size="small"
            onPress={onShare}
            className="grow"
          />
        )}
      </View>
    </Card>
  );
}
