import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBillingActions } from '../../hooks/account/useBilling';
import { usePlan } from '../../hooks/account/usePlan';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useAgent } from '../../hooks/useRecords';
import type { Offer } from '../../services/billing/billingService';
import { formatMoney } from '../../utils/numberFormat';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { OptionRow } from '../common/OptionRow';

export function OfferSelector({ offers }: { offers: Offer[] }): ReactElement {
  const { t } = useTranslation('plan');
  const locale = useFormatLocale();
  const { email, upgradeRequestedAt } = useAgent();
  const { tier } = usePlan();
  const { purchase } = useBillingActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOffer = offers.find(({ id }) => id === selectedId) ?? offers[0];

  if (!selectedOffer) return <Notice message={t('noOffers')} />;
  return (
    <>
      <View className="gap-2">
        {offers.map(({ id, title, price, currency, periodMonths }) => (
          <OptionRow
            key={id}
            isBordered
            label={title}
            description={t('offerPrice', {
              count: periodMonths,
              price: formatMoney(price, currency, locale),
            })}
            isSelected={id === selectedOffer.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </View>
      {upgradeRequestedAt !== null && <Notice message={t('purchase.pending', { email })} />}
      <ActionButton
        label={tier === 'premium' ? t('renew') : t('upgrade')}
        isLoading={purchase.isRunning}
        onPress={() => void purchase.run(selectedOffer.id)}
      />
    </>
  );
}
