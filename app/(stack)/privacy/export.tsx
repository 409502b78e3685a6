export { ExportScreen as default } from '@/components/privacy/ExportScreen';
