import type { Property } from './records';
import { createRecordSearch } from './search';

export const searchProperties = createRecordSearch<Property>(({ title, address }) => [
  title,
  ...Object.values(address),
]);
