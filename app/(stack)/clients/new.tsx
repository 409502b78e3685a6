export { NewClientScreen as default } from '@/components/clients/NewClientScreen';
