export const estimateText = {
  title: 'AI estimate',
  open: 'Estimate with AI',
  offline: 'AI estimate needs a connection',
  description: 'Describe your meal',
  placeholder: 'For example: two slices of pepperoni pizza and a side salad with ranch dressing',
  descriptionRequired: 'Describe what you ate first',
  privacyNote:
    'Your description is sent to an online AI service. Nothing else from the app goes with it, ' +
    'so leave out personal details.',
  request: 'Estimate',
  failed: "Couldn't estimate, enter values manually",
  result: 'Estimated for the whole meal',
  resultHelp: 'AI can be wrong. You can change any number.',
  confidence: { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' },
  discard: 'Discard',
  formatCharacterCount: (count: number, maxCount: number): string =>
    `${count} of ${maxCount} characters`,
};
