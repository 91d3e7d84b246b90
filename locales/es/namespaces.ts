import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { leads } from './leads';
import { plan } from './plan';
import { portfolio } from './portfolio';
import { profile } from './profile';
import { propertyForm } from './propertyForm';
import { reminders } from './reminders';
import { settings } from './settings';
import { shortlists } from './shortlists';
import { sync } from './sync';
import { transfer } from './transfer';

export const spanish = {
  auth,
  calendar,
  common,
  leads,
  plan,
  portfolio,
  profile,
  propertyForm,
  reminders,
  settings,
  shortlists,
  sync,
  transfer,
};
