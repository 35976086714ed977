import account from './account.json';
import browse from './browse.json';
import common from './common.json';
import community from './community.json';
import curation from './curation.json';
import downloads from './downloads.json';
import facets from './facets.json';
import home from './home.json';
import legal from './legal.json';
import library from './library.json';
import print from './print.json';
import projector from './projector.json';
import search from './search.json';
import setlists from './setlists.json';
import song from './song.json';
import submissions from './submissions.json';
import sync from './sync.json';
import welcome from './welcome.json';

export const strings = {
  account,
  browse,
  common,
  community,
  curation,
  downloads,
  facets,
  home,
  legal,
  library,
  print,
  projector,
  search,
  setlists,
  song,
  submissions,
  sync,
  welcome,
};
