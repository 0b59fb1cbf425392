import type { Module } from '../core/module';
import { accounts } from './accounts';
import { assets } from './assets';
import { backOffice } from './back-office';
import { claims } from './claims';
import { contracts } from './contracts';
import { documents } from './documents';
import { manuals } from './manuals';
import { platform } from './platform';
import { readings } from './readings';
import { warranty } from './warranty';

export const modules: Module[] = [
  platform,
  accounts,
  assets,
  readings,
  warranty,
  documents,
  contracts,
  claims,
  manuals,
  backOffice,
];
