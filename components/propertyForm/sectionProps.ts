import type { Control } from 'react-hook-form';

import type { PropertyFormValues } from '../../utils/properties/propertyFormSchema';

export interface PropertySectionProps {
  control: Control<PropertyFormValues>;
}
