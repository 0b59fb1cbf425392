export { RootLayout as default } from '@/screens/RootLayout';
export { CrashedScreen as ErrorBoundary } from '@/screens/CrashedScreen';
