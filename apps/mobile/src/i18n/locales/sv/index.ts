import account from './account.json';
import common from './common.json';
import lists from './lists.json';
import map from './map.json';
import place from './place.json';
import settings from './settings.json';

export const sv = { account, common, lists, map, place, settings };
