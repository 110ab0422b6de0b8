import aerial from './images/aerial.png';
import appIcon from './images/app_icon.png';
import crane from './images/crane.png';
import dump from './images/dump.png';
import emptyDocuments from './images/empty_documents.png';
import emptyEquipment from './images/empty_equipment.png';
import emptyMatches from './images/empty_matches.png';
import emptySites from './images/empty_sites.png';
import error from './images/error.png';
import excavator from './images/excavator.png';
import forklift from './images/forklift.png';
import offline from './images/offline.png';
import other from './images/other.png';
import skyline from './images/skyline.png';
import timeout from './images/timeout.png';

/** 3:2 drawings, keyed by equipment kind. */
export const kindImages = { excavator, aerial, crane, forklift, dump, other };

/** 7:5 drawings for empty and failed states. */
export const illustrations = {
  documents: emptyDocuments,
  equipment: emptyEquipment,
  error,
  offline,
  matches: emptyMatches,
  sites: emptySites,
  timeout,
};
export type IllustrationName = keyof typeof illustrations;

export const brandImages = { appIcon, skyline };
