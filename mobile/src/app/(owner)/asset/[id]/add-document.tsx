export { AddDocumentScreen as default } from '@/screens/AddDocumentScreen';
