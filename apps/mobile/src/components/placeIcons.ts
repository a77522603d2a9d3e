import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import { faChildren } from '@fortawesome/free-solid-svg-icons/faChildren';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faDog } from '@fortawesome/free-solid-svg-icons/faDog';
import { faHouseChimney } from '@fortawesome/free-solid-svg-icons/faHouseChimney';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTree } from '@fortawesome/free-solid-svg-icons/faTree';
import { faUmbrella } from '@fortawesome/free-solid-svg-icons/faUmbrella';
import { faWheatAwn } from '@fortawesome/free-solid-svg-icons/faWheatAwn';

import type { Category, Tag } from '../api/types';
import type { IconDefinition } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconDefinition> = {
  farm_shop: faWheatAwn,
  second_hand: faTag,
  fika: faMugSaucer,
  nature_reserve: faTree,
  village: faHouseChimney,
  other: faBinoculars,
};

export const TAG_ICONS: Record<Tag, IconDefinition> = {
  dog: faDog,
  kids: faChildren,
  budget: faCoins,
  rain: faUmbrella,
};
