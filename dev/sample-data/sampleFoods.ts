export type SampleFood = [name: string, fatG: number, proteinG: number, carbsG: number];

/** The six meals and snacks of a day. */
export const SAMPLE_MEAL_TIMES: { hour: number; foods: SampleFood[] }[] = [
  {
    hour: 7,
    foods: [
      ['Porridge with nuts', 14, 11, 52],
      ['Scrambled eggs on toast', 22, 21, 28],
      ['Greek yogurt and berries', 10, 17, 22],
    ],
  },
  {
    hour: 10,
    foods: [
      ['Latte', 7, 8, 12],
      ['Granola bar', 5, 3, 24],
      ['Banana', 0, 1, 27],
    ],
  },
  {
    hour: 12,
    foods: [
      ['Chicken burrito', 30, 34, 68],
      ['Tuna melt', 27, 29, 33],
      ['Lentil soup and bread', 12, 19, 58],
      ['Caesar salad', 34, 26, 14],
    ],
  },
  {
    hour: 15,
    foods: [
      ['Cheese and crackers', 12, 8, 18],
      ['Hummus and carrots', 8, 4, 16],
      ['Apple and peanut butter', 16, 7, 29],
    ],
  },
  {
    hour: 19,
    foods: [
      ['Salmon and rice', 32, 38, 55],
      ['Pepperoni pizza', 42, 36, 84],
      ['Lasagne', 38, 35, 48],
      ['Chicken stir-fry', 20, 36, 60],
      ['Burger and fries', 54, 34, 82],
    ],
  },
  {
    hour: 21,
    foods: [
      ['Dark chocolate', 9, 2, 10],
      ['Crème caramel', 6, 5, 28],
      ['Ice cream', 15, 4, 30],
    ],
  },
];

export const SAMPLE_NOTES = [
  'Bloated for a few hours afterwards',
  'Ate out and took the pills late',
  'Bigger portion than usual',
];
