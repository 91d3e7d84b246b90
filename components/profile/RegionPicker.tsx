import { useMemo, type ReactElement } from 'react';

import {
  pinRegionOption,
  searchRegionOptions,
  type RegionOption,
} from '../../utils/account/regionOptions';
import type { FieldProps } from '../common/FieldFrame';
import { PickerField } from '../common/PickerField';

export interface RegionPickerProps extends FieldProps {
  options: RegionOption[];
  value: string;
  onChange: (value: string) => void;
}

/** Selects a country, currency or time zone, with the current one listed first. */
export function RegionPicker({
  options,
  value,
  onChange,
  ...fieldProps
}: RegionPickerProps): ReactElement {
  const items = useMemo(() => pinRegionOption(options, value), [options, value]);
  return (
    <PickerField
      {...fieldProps}
      items={items}
      getOption={(option) => option}
      searchItems={searchRegionOptions}
      selectedKey={value}
      onSelect={({ key }) => onChange(key)}
    />
  );
}
