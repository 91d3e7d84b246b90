import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { PremiumSection } from '../../components/plan/PremiumSection';
import { TierCard } from '../../components/plan/TierCard';
import { useBillingActions } from '../../hooks/account/useBilling';
import { usePlanLimits } from '../../hooks/account/usePlan';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { value: planLimits } = usePlanLimits();
  const { manage, restore } = useBillingActions();

  return (
    <ScrollScreen title={t('title')}>
      <TierCard />
      <PremiumSection limits={planLimits?.find(({ tier }) => tier === 'premium')} />
      <View className="-mt-2 gap-2">
        <ActionButton
          label={t('manage')}
          variant="outline"
          isLoading={manage.isRunning}
          onPress={manage.run}
        />
        <ActionButton
          label={t('restore')}
          variant="text"
          size="small"
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      </View>
      {planLimits && (
        <Section title={t('terms')}>
          {planLimits.map(({ tier, termsText }) => (
            <Card key={tier} className="gap-2">
              <AppText variant="label">{t(`termsTitle.${tier}`)}</AppText>
              <AppText variant="small" color="muted" selectable>
                {termsText}
              </AppText>
            </Card>
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
