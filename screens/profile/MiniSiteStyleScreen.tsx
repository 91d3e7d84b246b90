import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { BrandGradient } from '../../components/common/BrandGradient';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { SegmentedField } from '../../components/common/SegmentedField';
import { ColorField } from '../../components/profile/ColorField';
import { MiniSitePreview } from '../../components/profile/MiniSitePreview';
import { ACCENT_SWATCHES, PRIMARY_SWATCHES } from '../../constants/miniSiteSwatches';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAgent, useRecordActions } from '../../hooks/useRecords';
import { showSuccessToast } from '../../services/toast';
import {
  hasLowContrast,
  miniSiteThemeSchema,
  normalizeHexColor,
} from '../../utils/account/miniSiteTheme';
import { getChangedFields } from '../../utils/changedFields';
import type { Agent } from '../../utils/records';

export function MiniSiteStyleScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const agent = useAgent();
  const { updateRecord } = useRecordActions();
  const [initialTheme] = useState(agent.theme);
  const form = useForm({
    resolver: zodResolver(miniSiteThemeSchema),
    defaultValues: initialTheme,
  });
  const { control } = form;
  const { submit, isSubmitting, discardGuard } = useFormSubmit(form, saveTheme);
  const [primaryText, accentText] = useWatch({ control, name: ['primary', 'accent'] });
  const { field: mode } = useController({ control, name: 'mode' });
  const previewTheme = {
    primary: normalizeHexColor(primaryText) ?? initialTheme.primary,
    accent: normalizeHexColor(accentText) ?? initialTheme.accent,
    mode: mode.value,
  };

  async function saveTheme(theme: Agent['theme']): Promise<void> {
    const changes = getChangedFields(initialTheme, theme);
    if (!isEmpty(changes)) await updateRecord('agent', agent.id, { theme: changes });
    showSuccessToast(t('style.saved'));
    discardGuard.closeForm();
  }

  return (
    <FormScreen
      title={t('style.title')}
      discardGuard={discardGuard}
      footer={
        <ActionButton
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      }>
      <View className="-mx-6 -mt-6 px-6 pt-2">
        {/* The gradient continues the header, and starts above the content to cover an overscroll. */}
        <View className="absolute inset-x-0 -top-96 bottom-1/2 overflow-hidden rounded-b-[32px]">
          <BrandGradient />
        </View>
        <MiniSitePreview theme={previewTheme} />
      </View>
      <ColorField control={control} name="primary" swatches={PRIMARY_SWATCHES} />
      {hasLowContrast(previewTheme.primary) && (
        <Notice tone="warning" message={t('style.lowContrast')} className="-mt-3" />
      )}
      <ColorField control={control} name="accent" swatches={ACCENT_SWATCHES} />
      <SegmentedField
        label={t('style.background')}
        options={[
          { value: 'light', label: t('style.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('style.dark'), icon: 'moon-outline' },
        ]}
        value={mode.value}
        onChange={mode.onChange}
      />
    </FormScreen>
  );
}
