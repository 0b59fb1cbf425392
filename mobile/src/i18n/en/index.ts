import { account } from './account';
import { claims } from './claims';
import { common } from './common';
import { contracts } from './contracts';
import { documents } from './documents';
import { garage } from './garage';
import { limits } from './limits';
import { manuals } from './manuals';
import { products } from './products';
import { queue } from './queue';
import { readings } from './readings';
import { timeline } from './timeline';
import { warranty } from './warranty';

export const en = {
  account,
  claims,
  common,
  contracts,
  documents,
  garage,
  limits,
  manuals,
  products,
  queue,
  readings,
  timeline,
  warranty,
};
