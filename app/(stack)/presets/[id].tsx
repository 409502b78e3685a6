export { EditPresetScreen as default } from '@/components/presets/EditPresetScreen';
