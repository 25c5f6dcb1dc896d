export const enzymesBody = `
With exocrine pancreatic insufficiency, too little of your own enzyme reaches your intestine to digest food. Enzyme pills supply it from outside. This is called pancreatic enzyme replacement therapy.

## What is in a pill

- **Lipase** digests fat.
- **Protease** digests protein.
- **Amylase** digests starch.

A pill's strength is stated in **lipase units**. That is the number this app asks for, and the one it uses for your totals. Two pills of 24,000 units make 48,000 units.

## How they are taken

Follow your own prescription. The general guidance is:

- Take them during each meal and snack.
- Spread them through the meal.
- Swallow them with a drink.
- Don't crush or chew them.
- If you miss a dose, don't double it at the next meal.

If you ate without taking any, you can log the meal with 0 pills. Missed doses are one of the things clinicians look at.

## Check the label

The number in a product's name is not always its strength. Cotazym ECS 20, for example, has 25,000 lipase units. Look for the number beside "Lipase" on your bottle, especially when you are given a different product.

Protease numbers can't be compared between products that use different measuring systems. US Creon 24,000 lists 76,000 protease units, while UK Creon 25,000 lists 1,000.

Plant and fungal supplements state lipase in other units, called FIP or LU. This app does not convert them.

## Give a change time

The effect of a dose change can take several days to show. Talk to your clinician before you change your dose.
`;
