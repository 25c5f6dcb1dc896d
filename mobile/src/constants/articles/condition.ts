export const conditionBody = `
Your pancreas makes enzymes that digest food. In exocrine pancreatic insufficiency, too little of these enzymes reaches your intestine, so some of what you eat is not digested.

The name is often shortened to **EPI**. You may also see **PEI**, for pancreatic exocrine insufficiency. Both mean the same condition.

## What causes it

The main causes are:

- chronic or recurring pancreatitis
- cystic fibrosis
- pancreatic cancer
- surgery on the pancreas

Less often, it follows long-standing diabetes, celiac disease, Crohn's disease or surgery on the intestine.

This is a list of possibilities, and it can't tell you which one applies to you. If you don't know the cause in your case, ask your clinician.

## What you may notice

- greasy stools, with or without diarrhea
- weight loss
- bloating
- gas

EPI can also lead to low levels of fat-soluble vitamins, and to malnutrition.

## How it is found

The usual first test is a stool test called **fecal elastase**. You may see that name in your results or in letters from your clinic.

## What happens next

Enzyme pills supply the enzymes that are missing. They are taken during each meal and snack, and the dose is adjusted to the size of the meal and how much fat it has.

Before changing a dose, clinicians look at a record of what you ate and which doses you took. That is what this app keeps for you. Log each meal with its pills, and come back later to mark whether the dose seemed to work. If you can't tell, choose "Unsure". Over time you will have a history to go through together.
`;
