export { EnzymeListScreen as default } from '@/components/enzymes/EnzymeListScreen';
