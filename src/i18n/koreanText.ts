import { account } from './ko/account';
import { api } from './ko/api';
import { billing } from './ko/billing';
import { common } from './ko/common';
import { dispatches } from './ko/dispatches';
import { fleet } from './ko/fleet';
import { home } from './ko/home';
import { reports } from './ko/reports';
import { requests } from './ko/requests';
import { sharing } from './ko/sharing';
import { sites } from './ko/sites';
import { tasks } from './ko/tasks';

export const koreanText = {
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
