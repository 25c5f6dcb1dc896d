export const rootText = {
  databaseErrorTitle: "Couldn't open your log",
  databaseErrorMessage:
    'Nothing has been deleted. Check that your phone has free storage, then try again. ' +
    "Don't uninstall the app: that would erase your log.",
  crashTitle: 'Something went wrong',
  crashMessage: 'The meals you saved are still on this phone.',
  notFoundTitle: 'Not found',
  notFoundMessage: "That link doesn't lead to anything in WithMeals.",
  goHome: 'Go to Home',
};
