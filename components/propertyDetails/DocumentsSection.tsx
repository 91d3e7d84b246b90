import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Property } from '../../utils/records';
import { Section } from '../common/Section';
import { DocumentButton } from './DocumentButton';

/** Only an active property has a flyer, because its QR code opens the public page. */
export function DocumentsSection({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Section title={t('documents.title')}>
      <View className="flex-row flex-wrap gap-3">
        {property.status === 'active' && (
          <DocumentButton property={property} documentType="flyer" />
        )}
        <DocumentButton property={property} documentType="ownerReport" />
      </View>
    </Section>
  );
}
