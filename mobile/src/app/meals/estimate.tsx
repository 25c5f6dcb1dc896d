export { EstimateScreen as default } from '@/components/estimate/EstimateScreen';
