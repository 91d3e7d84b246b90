import type { ReactElement } from 'react';

import type { Property } from '../../utils/records';
import { PropertyImage } from './PropertyImage';

interface PropertyThumbnailProps {
  property: Property;
  size: number;
}

export function PropertyThumbnail({ property, size }: PropertyThumbnailProps): ReactElement {
  return (
    <PropertyImage
      photo={property.photos[0]}
      variantWidth={480}
      className="rounded-xl"
      style={{ width: size, height: size }}
    />
  );
}
