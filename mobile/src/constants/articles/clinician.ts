export const clinicianBody = `
This app keeps a record. It can't judge symptoms, and nobody monitors what you enter. Contact your care team yourself when something is wrong.

## Get help at once

- an allergic reaction
- sudden, severe pain in your abdomen (belly)

Don't wait for your next appointment, and don't stop to log it first.

## Contact your clinician promptly

- unusual or severe abdominal pain, bloating, trouble passing stool, vomiting or diarrhea
- painful, swollen joints
- sores in your mouth

## Also get in touch

- if you keep losing weight on your prescribed dose
- if oily stools continue on your prescribed dose
- before you change your dose

The effect of a change can take several days to show. Very high doses have been associated with scarring and narrowing of the colon in children under 12, and the US label for Creon calls for further investigation before certain doses are exceeded.

## What to bring

Before changing a dose, clinicians look at:

- a food record, with the doses you took
- doses you missed
- your stools
- pain and bloating
- any change in your weight
- foods you have been avoiding

The report from this app covers your meals, doses and outcomes, and counts the meals that had fat but no pills. Use a meal's notes for the rest, such as symptoms. Notes are printed beside the meal, so your clinician can see what you ate and took that day.

To make the report, open **Review** and tap **Export**. If you enter your weight there, the report also shows lipase units per kg, because doses may be based on body weight.
`;
