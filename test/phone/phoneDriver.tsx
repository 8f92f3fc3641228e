import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/app/App';
import { parseDocument } from '../../src/production/document';
import { serializeDocument } from '../../src/production/serialization';
import { approveAll, buildProduction } from '../support/builders';
import { createMemoryServices, createMemoryStorage } from '../support/memoryServices';

// The presets' own window is 750 points wide, which the app lays out as a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** Presses as a screen reader does, with no coordinates, so the tap guard never intervenes. */
export async function pressControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(control, { nativeEvent: {} });
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function readStoredProduction({ storage }) {
  return parseDocument([...storage.values].find(([key]) => key.startsWith('production:'))[1]).production;
}

/** Renders the app on in-memory services and returns them. A given `production` is stored first. */
export function renderApp(production?) {
  const entries = production ? [[`production:${production.id}`, serializeDocument(production)]] : [];
  const services = createMemoryServices(createMemoryStorage(entries));
  render(<App services={services} />);
  return services;
}

/** Like `renderApp`, but also opens `production`, or else waits for the empty list. */
export async function launchApp(production?) {
  const services = renderApp(production);
  if (production) await pressControl(new RegExp(`^${production.title}, `));
  else await screen.findByText('No productions yet');
  return services;
}

/** An approved show in which Kim is on both LX 41 and LX 42. */
export function buildSmallShow() {
  return approveAll(
    buildProduction([
      { cueLabel: 'LX 8' },
      { cueLabel: 'LX 14' },
      { cueLabel: 'LX 41', windowStartSec: 2685 },
      { cueLabel: 'LX 42', windowStartSec: 2725, station: 'SL' },
    ]),
  );
}

// Every test that uses this driver runs on fake timers and fails on a console error or warning.
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

afterEach(() => jest.clearAllMocks());
