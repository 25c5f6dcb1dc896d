export { EducationScreen as default } from '@/components/education/EducationScreen';
