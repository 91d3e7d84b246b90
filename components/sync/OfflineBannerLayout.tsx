import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BaseToast } from 'react-native-toast-message';

import { FONT_FAMILIES, THEME_COLORS } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useSync';
import { Icon } from '../common/Icon';

/**
 * Shows the offline banner under the status bar. It adds its height to the top inset of
 * `children`, so it covers no control.
 */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: Math.max(insets.top, bannerHeight) }),
    [bannerHeight, insets, isOnline]
  );

  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {!isOnline && (
        <View
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={[styles.banner, { paddingTop: insets.top }]}>
          <StatusBar style="dark" />
          <OfflineToast />
        </View>
      )}
    </View>
  );
}

/** Not shown through Toast.show, where the next confirmation would replace it. */
function OfflineToast(): ReactElement {
  const { t } = useTranslation('sync');
  const message = t('offlineBanner');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <BaseToast
      text1={message}
      text1NumberOfLines={2}
      text1Props={{ maxFontSizeMultiplier: 1.5 }}
      text1Style={styles.text}
      style={styles.toast}
      contentContainerStyle={styles.textContainer}
      touchableContainerProps={{ accessibilityRole: 'alert' }}
      renderLeadingIcon={() => <Icon name="cloud-offline-outline" size={18} color="onBrand" />}
    />
  );
}

// The banner is bright amber in both color schemes.
const { warning, onBrand } = THEME_COLORS.dark;

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: warning },
  toast: {
    width: '100%',
    height: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderLeftWidth: 0,
    backgroundColor: 'transparent',
    shadowOpacity: 0,
    elevation: 0,
  },
  textContainer: { flex: -1, paddingHorizontal: 8 },
  text: {
    width: 'auto',
    marginBottom: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontWeight: 'normal',
    fontSize: 14,
    color: onBrand,
  },
});
