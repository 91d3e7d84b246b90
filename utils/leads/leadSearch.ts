import { normalizePhone } from '../phone';
import type { Lead } from '../records';
import { createRecordSearch } from '../search';

const searchContactDetails = createRecordSearch<Lead>((lead) => [
  lead.name,
  lead.phone,
  lead.email,
]);

/** Searches names, e-mails and phones. A complete phone number is found in any written form. */
export function searchLeads(leads: readonly Lead[], query: string, countryCode: string): Lead[] {
  const isPhoneQuery = !/[a-z]/i.test(query);
  const phone = isPhoneQuery ? normalizePhone(query, countryCode) : null;
  const leadsWithPhone = phone ? leads.filter((lead) => lead.phone === phone) : [];
  // A fragment can be a valid number of its own, so an unknown number is searched as text.
  return leadsWithPhone.length > 0 ? leadsWithPhone : searchContactDetails(leads, query);
}
