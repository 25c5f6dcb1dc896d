export const ratioBody = `
Enzyme doses may be based on body weight or on the fat you eat. Guidelines give adults a starting dose for meals and a smaller one for snacks, which is then adjusted to meal size and fat.

A **ratio** puts different meals on one scale: the lipase you took for each gram of fat.

## A worked example

These numbers show the arithmetic. They are not a dose for you.

You eat a dinner with 30 g of fat and take 2 pills of 24,000 lipase units.

- Total lipase: 2 × 24,000 = **48,000 units**
- Ratio: 48,000 ÷ 30 = **1,600 units per gram of fat**

Another day you take the same 2 pills with 60 g of fat. Now the ratio is 48,000 ÷ 60 = **800**. The pill count was the same, but each gram of fat had half as much lipase.

## Why snacks show higher ratios

Pills come in fixed strengths, and a snack has little fat to divide by. One pill of 25,000 units with a snack of 5 g of fat is already **5,000 per gram**. That is an ordinary snack, and it doesn't mean that a dinner needs the same ratio.

This is why Review shows small, medium and large meals separately. Compare snacks with snacks, and dinners with dinners.

## Reading your median

Review puts the ratios of the meals that worked in order and shows the middle one, the **median**. It needs at least three such meals. A meal without fat has no ratio, so it is left out.

The median describes your past meals. It is not a target or a recommendation.

## More is not always better

For people over 12 months of age, the US label for Creon calls for further investigation before going above 2,500 units per kg of body weight in a meal, 10,000 units per kg in a day, or 4,000 units per gram of fat eaten in a day. That last figure applies to a whole day, not to a single meal or snack. Labels in other countries differ.

Bring your report to your clinician, and decide on any change together.
`;
