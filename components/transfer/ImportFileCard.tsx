import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface ImportFileCardProps {
  fileName: string;
  isDisabled: boolean;
  onChange: () => void;
}

export function ImportFileCard({
  fileName,
  isDisabled,
  onChange,
}: ImportFileCardProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name="document-text-outline" size={24} color="primary" />
      <AppText variant="label" numberOfLines={2} className="flex-1">
        {fileName}
      </AppText>
      <ActionButton
        variant="text"
        size="small"
        label={t('import.changeFile')}
        isDisabled={isDisabled}
        onPress={onChange}
        className="-mx-3"
      />
    </Card>
  );
}
