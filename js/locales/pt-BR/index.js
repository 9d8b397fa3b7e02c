import {mergeTranslations} from '../mergeTranslations';
import application from './application.json';
import auth from './auth.json';
import common from './common.json';
import profile from './profile.json';
import timeline from './timeline.json';

const files = [application, auth, common, profile, timeline];

export const portuguese = mergeTranslations(files);
