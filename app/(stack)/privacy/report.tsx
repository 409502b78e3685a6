export { CrashReportScreen as default } from '@/components/privacy/CrashReportScreen';
