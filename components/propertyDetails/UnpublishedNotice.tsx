import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertyActivation } from '../../hooks/properties/usePropertyActivation';
import type { Property } from '../../utils/records';
import { Notice } from '../common/Notice';

/** Says why clients cannot see `property`, and offers the action that changes that. */
export function UnpublishedNotice({ property }: { property: Property }): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const setPropertyActive = usePropertyActivation();

  if (property.status === 'active') return null;

  return (
    <Notice
      message={t(`unpublished.${property.status}.message`)}
      action={{
        label: t(`unpublished.${property.status}.action`),
        onPress: () => setPropertyActive(property, true),
      }}
    />
  );
}
