import type { ReactElement } from 'react';

import { MissingLeadView } from '../../components/leads/MissingLeadView';
import { ShortlistForm } from '../../components/shortlists/ShortlistForm';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function ShortlistFormScreen({ route }: ScreenProps<'ShortlistForm'>): ReactElement {
  const lead = useRecord('lead', route.params.leadId);
  return lead ? <ShortlistForm lead={lead} /> : <MissingLeadView />;
}
