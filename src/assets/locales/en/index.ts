import { alerts } from './alerts';
import { common } from './common';
import { dashboard } from './dashboard';
import { expected } from './expected';
import { gate } from './gate';
import { handover } from './handover';
import { history } from './history';
import { incidents } from './incidents';
import { panic } from './panic';
import { photos } from './photos';
import { session } from './session';
import { settings } from './settings';
import { visits } from './visits';
import { walkIn } from './walkIn';
import { watchlist } from './watchlist';

export const en = {
  alerts,
  common,
  dashboard,
  expected,
  gate,
  handover,
  history,
  incidents,
  panic,
  photos,
  session,
  settings,
  visits,
  walkIn,
  watchlist,
};
