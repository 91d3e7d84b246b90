import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileForm } from '../../hooks/account/useProfileForm';
import { useAgent } from '../../hooks/useRecords';
import { convertPhoneText } from '../../utils/account/profileSchema';
import { getCountryOptions, TIME_ZONE_OPTIONS } from '../../utils/account/regionOptions';
import { LANGUAGE_NAMES, LANGUAGES } from '../../utils/languages';
import { ChipSelectField } from '../common/ChipSelectField';
import { Section } from '../common/Section';
import { CurrencyField } from './CurrencyField';
import { RegionPicker } from './RegionPicker';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function RegionSection({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation('profile');
  const { locale: language } = useAgent();
  const { control } = form;
  const { field: locale } = useController({ control, name: 'locale' });
  const { field: country } = useController({ control, name: 'countryCode' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: timeZone } = useController({ control, name: 'timeZone' });

  function changeCountry(countryCode: string): void {
    form.setValue('phone', convertPhoneText(form.getValues('phone'), country.value, countryCode));
    country.onChange(countryCode);
  }

  return (
    <Section title={t('form.regionSection')}>
      <ChipSelectField
        label={t('form.language')}
        hint={t('form.languageHint')}
        options={LANGUAGE_OPTIONS}
        value={locale.value}
        onChange={locale.onChange}
      />
      <RegionPicker
        label={t('form.country')}
        options={getCountryOptions(language)}
        value={country.value}
        onChange={changeCountry}
      />
      <CurrencyField
        label={t('form.currency')}
        hint={t('form.currencyHint')}
        value={currency.value}
        onChange={currency.onChange}
      />
      <RegionPicker
        label={t('form.timeZone')}
        hint={t('form.timeZoneHint')}
        options={TIME_ZONE_OPTIONS}
        value={timeZone.value}
        onChange={timeZone.onChange}
      />
    </Section>
  );
}
