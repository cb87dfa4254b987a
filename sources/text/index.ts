import { about } from './about';
import { capture } from './capture';
import { common } from './common';
import { library } from './library';
import { settings } from './settings';
import { takeDetail } from './takeDetail';

/** All the text that users see. */
export const text = { about, capture, common, library, settings, takeDetail };
