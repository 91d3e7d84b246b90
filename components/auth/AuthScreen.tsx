import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appLogo from '../../assets/splash.png';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppText } from '../common/AppText';
import { KeyboardSafeScrollView } from '../common/KeyboardSafeScrollView';
import { RoundIconButton } from '../common/RoundIconButton';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** The page shared by the signed-out screens. */
export function AuthScreen({
  title,
  subtitle,
  hasBackButton = false,
  children,
}: AuthScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[colors.background, colors.authGradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardSafeScrollView>
        {hasBackButton && (
          <RoundIconButton
            icon="arrow-back"
            label={t('actions.back')}
            onPress={navigation.goBack}
            className="absolute left-3 top-1.5 z-10"
          />
        )}
        <View
          className="w-full max-w-md grow justify-center gap-4 self-center px-6 py-8"
          style={{ marginBottom: insets.bottom }}>
          <Wordmark />
          <View className="my-2 gap-1">
            <AppText variant="pageTitle" role="heading" className="text-center">
              {title}
            </AppText>
            <AppText color="muted" className="text-center">
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </KeyboardSafeScrollView>
    </View>
  );
}

function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <Image source={appLogo} className="size-11" />
      <AppText variant="metric" color="primary">
        Doorfolio
      </AppText>
    </View>
  );
}
