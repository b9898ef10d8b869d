export { CalculateScreen as default } from '@/features/calculate/calculate-screen';
