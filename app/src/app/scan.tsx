export { ScanRoute as default } from '@/features/scan/ScanRoute';
