import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { VisitEditor } from '../../components/visitForm/VisitEditor';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalDay } from '../../utils/localDays';

export function VisitFormScreen({ navigation, route }: ScreenProps<'VisitForm'>): ReactElement {
  const { t } = useTranslation('calendar');
  const { visitId, ...defaults } = route.params ?? {};
  const visit = useRecord('visit', visitId);
  const isEditing = visitId !== undefined;
  // A later deletion keeps the form open, so that nothing typed is lost.
  const [wasMissingOnOpen] = useState(isEditing && !visit);

  function closeAfterSave(visitDay: LocalDay): void {
    const isOpenedFromCalendar = defaults.date !== undefined;
    if (isOpenedFromCalendar) {
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date: visitDay } });
    } else {
      navigation.goBack();
    }
  }

  if (wasMissingOnOpen) {
    return <MissingRecordScreen headerTitle={t('form.editTitle')} title={t('form.missingTitle')} />;
  }
  return (
    <VisitEditor visit={visit} defaults={defaults} isEditing={isEditing} onSaved={closeAfterSave} />
  );
}
