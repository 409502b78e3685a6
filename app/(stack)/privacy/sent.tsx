export { SentDataScreen as default } from '@/components/privacy/SentDataScreen';
