import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import type { LeadImportReport } from '../../services/api/generated';
import { formatNumber } from '../../utils/numberFormat';
import { AppText } from '../common/AppText';
import { TONES, type Tone } from '../common/tones';

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
}

export function ImportCounts({ report }: { report: LeadImportReport }): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <View className="flex-row gap-2">
      <CountTile label={t('import.newLeads')} count={report.newCount} tone="success" />
      <CountTile label={t('import.duplicates')} count={report.duplicateCount} tone="primary" />
      <CountTile label={t('import.invalidRows')} count={report.invalidRows.length} tone="error" />
    </View>
  );
}

function CountTile({ label, count, tone }: CountTileProps): ReactElement {
  const countText = formatNumber(count, useFormatLocale());
  const { color, backgroundClass } = TONES[count > 0 ? tone : 'neutral'];
  return (
    <View
      accessible
      aria-label={`${label}: ${countText}`}
      className={clsx('flex-1 items-center rounded-2xl px-1 py-4', backgroundClass)}>
      <AppText variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {countText}
      </AppText>
      <AppText variant="caption" weight="semibold" color={color} className="text-center">
        {label}
      </AppText>
    </View>
  );
}
