export const educationText = {
  title: 'Education',
  articles: 'The basics',
  library: 'More from a health library',
  libraryCredit: 'Source: MedlinePlus, National Library of Medicine',
  sources: 'Sources',
};
