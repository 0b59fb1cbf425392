export { GloveboxScreen as default } from '@/screens/GloveboxScreen';
