import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from './EmptyStateView';

interface ErrorStateViewProps {
  message: string;
  onRetry: () => void;
  className?: string;
}

export function ErrorStateView({ message, onRetry, className }: ErrorStateViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyStateView
      icon="alert-circle-outline"
      tone="error"
      title={t('error.title')}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      className={className}
    />
  );
}
