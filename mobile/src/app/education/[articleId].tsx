export { ArticleScreen as default } from '@/components/education/ArticleScreen';
