export { DefaultsScreen as default } from '@/components/settings/DefaultsScreen';
