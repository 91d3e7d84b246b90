import type { ReactElement } from 'react';
import {
  useFormState,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSlugCheck, type SlugCheckStatus } from '../../hooks/account/useSlugCheck';
import {
  isValidSlug,
  MAX_SLUG_LENGTH,
  MIN_SLUG_LENGTH,
  normalizeSlug,
} from '../../utils/account/slug';
import { buildProfileUrl, formatUrl } from '../../utils/publicUrls';
import { AppText, type TextColor } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { Icon, type IconName } from '../common/Icon';

const STATUS_STYLES: Record<SlugCheckStatus, { icon: IconName; color: TextColor }> = {
  checking: { icon: 'ellipsis-horizontal-circle-outline', color: 'muted' },
  available: { icon: 'checkmark-circle', color: 'success' },
  taken: { icon: 'close-circle', color: 'error' },
  offline: { icon: 'cloud-offline-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'warning' },
};

interface SlugFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  baseUrl: string;
  /** The slug that the agent already has, which needs no check. */
  currentSlug?: string;
}

/** The slug input, with a preview of the public link and its live availability. */
export function SlugField<Values extends FieldValues, Output>({
  control,
  name,
  baseUrl,
  currentSlug,
}: SlugFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('auth');
  const slug = normalizeSlug(useWatch({ control, name }));
  const { errors } = useFormState({ control, name });
  const status = useSlugCheck(slug === currentSlug ? '' : slug);
  const hint = isValidSlug(slug)
    ? formatUrl(buildProfileUrl(baseUrl, slug))
    : t('slug.invalid', { min: MIN_SLUG_LENGTH, max: MAX_SLUG_LENGTH });

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name={name}
        label={t('slug.label')}
        isRequired
        prefix="@"
        hint={hint}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {status && !(name in errors) && <SlugStatusLine status={status} />}
    </View>
  );
}

function SlugStatusLine({ status }: { status: SlugCheckStatus }): ReactElement {
  const { t } = useTranslation('auth');
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        accessibilityLiveRegion="polite"
        className="flex-1">
        {t(`slug.${status}`)}
      </AppText>
    </View>
  );
}
