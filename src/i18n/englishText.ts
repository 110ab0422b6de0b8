import { account } from './en/account';
import { api } from './en/api';
import { billing } from './en/billing';
import { common } from './en/common';
import { dispatches } from './en/dispatches';
import { fleet } from './en/fleet';
import { home } from './en/home';
import { reports } from './en/reports';
import { requests } from './en/requests';
import { sharing } from './en/sharing';
import { sites } from './en/sites';
import { tasks } from './en/tasks';

export const englishText = {
  account,
  api,
  billing,
  common,
  dispatches,
  fleet,
  home,
  reports,
  requests,
  sharing,
  sites,
  tasks,
};
