import type { ReactElement } from 'react';

import { useAgent } from '../../hooks/useRecords';
import { getCurrencyOptions } from '../../utils/account/regionOptions';
import { RegionPicker, type RegionPickerProps } from './RegionPicker';

export function CurrencyField(props: Omit<RegionPickerProps, 'options'>): ReactElement {
  const { locale } = useAgent();
  return <RegionPicker {...props} options={getCurrencyOptions(locale)} />;
}
