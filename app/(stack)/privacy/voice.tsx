export { VoiceScreen as default } from '@/components/privacy/VoiceScreen';
