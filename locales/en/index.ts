import { account } from './account';
import { auth } from './auth';
import { billing } from './billing';
import { capture } from './capture';
import { common } from './common';
import { errors } from './errors';
import { help } from './help';
import { home } from './home';
import { journal } from './journal';
import { keys } from './keys';
import { legal } from './legal';
import { mirror } from './mirror';
import { page } from './page';
import { reports } from './reports';
import { settings } from './settings';
import { sources } from './sources';

export const en = {
  account,
  auth,
  billing,
  capture,
  common,
  errors,
  help,
  home,
  journal,
  keys,
  legal,
  mirror,
  page,
  reports,
  settings,
  sources,
};
