import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertyActivation } from '../../hooks/properties/usePropertyActivation';
import { usePublicUrls } from '../../hooks/usePublicUrls';
import type { Property } from '../../utils/records';
import { PublicLinkCard } from '../common/PublicLinkCard';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export function PublicPageSection({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { getPropertyUrl } = usePublicUrls();
  const setPropertyActive = usePropertyActivation();
  return (
    <Section title={t('details.publicPage')}>
      <SwitchRow
        label={t('details.showOnMiniSite')}
        description={t(property.showFullAddress ? 'details.addressShown' : 'details.addressHidden')}
        value={property.status === 'active'}
        onChange={(isActive) => setPropertyActive(property, isActive)}
        className="-my-2"
      />
      <PublicLinkCard title={t('details.link')} url={getPropertyUrl(property)} />
    </Section>
  );
}
