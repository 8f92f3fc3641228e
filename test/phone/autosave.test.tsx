import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildSmallShow, launchApp, pressControl, readStoredProduction } from './phoneDriver';

test('going to the background writes a debounced edit at once', async () => {
  const services = await launchApp(buildSmallShow());
  await pressControl('Reorder');
  await pressControl('Move LX 8 (Performer 1) down');
  expect(readStoredProduction(services).changes[0].cueLabel).toBe('LX 8');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(readStoredProduction(services).changes[0].cueLabel).toBe('LX 14');
});

test('leaving the production writes a debounced edit at once', async () => {
  const services = await launchApp(buildSmallShow());
  await pressControl('Reorder');
  await pressControl('Move LX 8 (Performer 1) down');
  await pressControl('Back');
  await pressControl('Back');
  expect(readStoredProduction(services).changes[0].cueLabel).toBe('LX 14');
});
