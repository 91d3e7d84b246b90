import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useAgentPhotoUpload } from '../../hooks/account/useAgentPhotoUpload';
import { useColorTokens } from '../../hooks/useColorTokens';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useMediaUrl } from '../../hooks/usePublicUrls';
import { useAgent } from '../../hooks/useRecords';
import type { PhotoSource } from '../../services/device/deviceServices';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { PhotoPermissionDialog } from '../photos/PhotoPermissionDialog';

/** The agent's avatar. A tap replaces the photo at once, outside any form. */
export function AgentPhotoEditor(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const colors = useColorTokens();
  const { name, photoStorageKey } = useAgent();
  const getMediaUrl = useMediaUrl();
  const { selectPhotos, isPreparing, deniedSource, dismissDenial } = usePhotoSelection();
  const { pendingPhotoUri, isUploading, errorMessage, uploadPhoto, retryUpload } =
    useAgentPhotoUpload();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const savedPhotoUrl = photoStorageKey && getMediaUrl(photoStorageKey, 480);
  const isBusy = isPreparing || isUploading;

  async function replacePhoto(source: PhotoSource): Promise<void> {
    setIsChoosingSource(false);
    const [key] = await selectPhotos(source, 1);
    if (key) uploadPhoto(key);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photo.change')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => setIsChoosingSource(true)}
        className="self-center rounded-full bg-background p-1 active:opacity-90">
        <Avatar name={name} photoUrl={pendingPhotoUri ?? savedPhotoUrl} size={104} />
        <View className="absolute bottom-0 right-0 size-10 items-center justify-center rounded-full border-[3px] border-background bg-primary">
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={18} color="onPrimary" />
          )}
        </View>
      </Pressable>
      {errorMessage !== undefined && (
        <Notice
          tone="error"
          message={t('photo.failed', { reason: errorMessage })}
          action={{ label: t('common:actions.retry'), onPress: retryUpload }}
        />
      )}
      <Sheet
        title={t('photo.title')}
        isVisible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}>
        <View>
          <MenuRow
            icon="camera-outline"
            label={t('photo.camera')}
            onPress={() => replacePhoto('camera')}
          />
          <MenuRow
            icon="images-outline"
            label={t('photo.gallery')}
            onPress={() => replacePhoto('gallery')}
          />
        </View>
      </Sheet>
      <PhotoPermissionDialog source={deniedSource} onClose={dismissDenial} />
    </>
  );
}
