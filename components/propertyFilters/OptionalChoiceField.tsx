import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSelectField } from '../common/ChipSelectField';

interface OptionalChoiceFieldProps<Choice> {
  label: string;
  choices: readonly Choice[];
  getLabel: (choice: Choice) => string;
  value: Choice | null;
  onChange: (value: Choice | null) => void;
}

/** Chips for `choices`, after an "Any" chip whose value is null. */
export function OptionalChoiceField<Choice>({
  choices,
  getLabel,
  ...fieldProps
}: OptionalChoiceFieldProps<Choice>): ReactElement {
  const { t } = useTranslation('portfolio');
  const options = choices.map((choice) => ({ value: choice, label: getLabel(choice) }));
  return (
    <ChipSelectField<Choice | null>
      {...fieldProps}
      options={[{ value: null, label: t('filters.any') }, ...options]}
    />
  );
}
