import { AppState, Platform } from 'react-native';
import { createAppLifecycle } from './appLifecycle';

const handlers = new Map();

function changeState(state) {
  AppState.currentState = state;
  handlers.get('change')?.(state);
}

function subscribe() {
  const events = [];
  const unsubscribe = createAppLifecycle().subscribe((event) => events.push(event));
  return { events, unsubscribe };
}

beforeEach(() => {
  handlers.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, handler) => {
    handlers.set(type, handler);
    return { remove: () => handlers.delete(type) };
  });
});

afterEach(() => jest.restoreAllMocks());

test('reports the known state changes', () => {
  const { events } = subscribe();

  ['inactive', 'background', 'unknown', 'active'].forEach(changeState);

  expect(events).toEqual(['inactive', 'background', 'active']);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground in the %s state is %s', (state, expected) => {
  changeState(state);

  expect(createAppLifecycle().isForeground()).toBe(expected);
});

test('removes every listener on unsubscribe', () => {
  subscribe().unsubscribe();

  expect(handlers.size).toBe(0);
});

test('does not listen for the focus events on iOS, which lacks them', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  subscribe();

  expect([...handlers.keys()]).toEqual(['change']);
});

test('ends an Android blur with active', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { events } = subscribe();

  handlers.get('blur')();
  handlers.get('focus')();

  expect(events).toEqual(['blur', 'active']);
});

test('ignores Android focus events in the background', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { events } = subscribe();

  changeState('background');
  handlers.get('blur')();
  handlers.get('focus')();

  expect(events).toEqual(['background']);
});
