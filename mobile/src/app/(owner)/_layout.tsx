export { OwnerLayout as default } from '@/screens/OwnerLayout';

export const unstable_settings = { anchor: '(tabs)' };
