import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmitAction } from '../../hooks/properties/usePropertyFormSubmit';
import { ActionButton } from '../common/ActionButton';

interface PropertyFormActionsProps {
  isDraft: boolean;
  isDisabled: boolean;
  runningAction: SubmitAction | null;
  onSubmit: (action: SubmitAction) => void;
}

export function PropertyFormActions({
  isDraft,
  isDisabled,
  runningAction,
  onSubmit,
}: PropertyFormActionsProps): ReactElement {
  const { t } = useTranslation(['propertyForm', 'common']);

  return (
    <>
      <ActionButton
        label={isDraft ? t('saveDraft') : t('common:actions.save')}
        variant={isDraft ? 'outline' : 'primary'}
        isLoading={runningAction === 'save'}
        isDisabled={isDisabled || runningAction === 'publish'}
        onPress={() => onSubmit('save')}
        className="shrink grow"
      />
      {isDraft && (
        <ActionButton
          label={t('publish')}
          isLoading={runningAction === 'publish'}
          isDisabled={isDisabled || runningAction === 'save'}
          onPress={() => onSubmit('publish')}
          className="grow self-stretch"
        />
      )}
    </>
  );
}
