// A thread doesn't inherit the TypeScript loader, so this entry registers it. The built package doesn't use it.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();

export default (await import(`./${workerData.name}.ts`)).default;
