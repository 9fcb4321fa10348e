export { PurchasesScreen as default } from '@/features/scan/PurchasesScreen';
