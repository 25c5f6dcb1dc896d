import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { mockBackend } from '@tests/backend';
import { buildMeal, CREON, HOUR_MS, NOW, ZENPEP } from '@tests/builders';
import { pressElement } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const SEED_DATA = {
  enzymes: [CREON, ZENPEP],
  meals: [
    buildMeal({ id: 'dinner', outcome: 'worked' }),
    buildMeal({ eatenAt: NOW - 5 * HOUR_MS }),
  ],
};

function listControls() {
  return screen.root.findAll((node) => {
    const isControl =
      node.type === 'TextInput' || (typeof node.type === 'string' && node.props.onClick);
    return Boolean(isControl) && !isHiddenFromAccessibility(node);
  });
}

test.each([
  { url: '/' },
  { url: '/', buttonId: 'home-search' },
  { url: '/setup', enzymes: [], meals: [] },
  { url: '/meals/dinner/actions' },
  { url: '/meals/dinner/edit' },
  { url: '/meals/new', buttonId: 'meal-estimate' },
  { url: '/meals/new', buttonId: 'meal-label' },
  { url: '/review' },
  { url: '/export' },
  { url: '/education' },
  { url: '/settings' },
  { url: '/enzymes' },
  { url: '/enzymes/zenpep' },
  { url: '/restore' },
  { url: '/about' },
])('every control has a role and a name: %j', async ({ buttonId, ...options }) => {
  mockBackend({ body: [] });
  await renderApp({ ...SEED_DATA, ...options });
  if (buttonId) await pressElement(buttonId);

  const controls = listControls();

  expect(controls.length).toBeGreaterThan(0);
  for (const control of controls) {
    expect(control).toHaveAccessibleName();
    if (control.type !== 'TextInput') expect(control).toHaveProp('role');
  }
});
