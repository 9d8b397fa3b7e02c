import {mergeTranslations} from '../mergeTranslations';
import application from './application.json';
import appLock from './appLock.json';
import appointments from './appointments.json';
import auth from './auth.json';
import clinic from './clinic.json';
import common from './common.json';
import faceMap from './faceMap.json';
import photos from './photos.json';
import privacy from './privacy.json';
import profile from './profile.json';
import registry from './registry.json';
import routine from './routine.json';
import summary from './summary.json';
import timeline from './timeline.json';

export const portuguese = mergeTranslations([
  application,
  appLock,
  appointments,
  auth,
  clinic,
  common,
  faceMap,
  photos,
  privacy,
  profile,
  registry,
  routine,
  summary,
  timeline,
]);
