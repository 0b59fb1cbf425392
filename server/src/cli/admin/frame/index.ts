export { type CommandGroup, type CommandContext, examples } from './action';
export { fileForm, route } from './client';
export { Failure } from './failure';
export { readJsonFile } from './json-file';
export { record, table } from './terminal';
