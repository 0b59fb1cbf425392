import { fileStoreContract } from '../../../../test/file-store-contract';
import { testFolder } from '../../../../test/harness';
import { diskStore } from '../disk-store';

fileStoreContract(() => diskStore(testFolder()));
