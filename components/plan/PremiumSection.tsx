import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOffers } from '../../hooks/account/useBilling';
import type { PlanLimits } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LoadingSkeleton } from '../common/LoadingSkeleton';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { OfferSelector } from './OfferSelector';

export function PremiumSection({ limits }: { limits: PlanLimits | undefined }): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Section title={t('tier.premium')}>
      {limits && (
        <View className="gap-2">
          <BenefitLine text={t('benefits.properties', { limit: limits.maxProperties })} />
          <BenefitLine text={t('benefits.photos', { limit: limits.maxPhotosPerProperty })} />
        </View>
      )}
      <OfferList />
    </Section>
  );
}

function BenefitLine({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="checkmark-circle" color="success" />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

function OfferList(): ReactElement {
  const { t } = useTranslation();
  const { value: offers, errorMessage, refresh } = useOffers();

  if (offers) return <OfferSelector offers={offers} />;
  if (errorMessage) {
    const action = { label: t('actions.retry'), onPress: refresh };
    return <Notice tone="warning" message={errorMessage} action={action} />;
  }
  return (
    <LoadingSkeleton className="gap-2">
      <SkeletonBlock className="h-16 rounded-2xl" />
      <SkeletonBlock className="h-16 rounded-2xl" />
    </LoadingSkeleton>
  );
}
