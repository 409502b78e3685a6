export { StoredDataScreen as default } from '@/components/privacy/StoredDataScreen';
