import {
  createManifest,
  LIBRARY_SOUNDS,
  TODAY,
} from '../../test/fixtures/catalog';
import { entitlementChanged } from '../billing/billing-slice';
import { manifestLoaded, utcDateChanged } from '../catalog/catalog-slice';
import { settingsChanged } from '../settings/settings-slice';
import { rootReducer } from '../store/root-reducer';
import { selectSoundAccess } from './sound-access';

function createState(...actions) {
  return [
    manifestLoaded({ manifest: createManifest(LIBRARY_SOUNDS), etag: null }),
    utcDateChanged(TODAY),
    ...actions,
  ].reduce(rootReducer, undefined);
}

it.each([
  ['library', 'the-last-slice', 'daily'],
  ['library', 'monday-again', 'free'],
  ['library', 'good-morning', 'language'],
  ['library', 'croissant', 'locked'],
  ['library', 'fridge-raid', 'locked'],
  ['user', 'monday-again', 'locked'],
] as const)('without Pro, the %s sound %s is %s', (type, id, expected) => {
  expect(selectSoundAccess(createState(), { type, id })).toBe(expected);
});

it.each(['library', 'user'] as const)('Pro unlocks any %s sound', type => {
  const state = createState(
    entitlementChanged({ isPro: true, plan: 'yearly', expiresAt: null }),
  );
  expect(selectSoundAccess(state, { type, id: 'fridge-raid' })).toBe('pro');
});

it.each([
  ['croissant', 'language'],
  ['good-morning', 'locked'],
])('in French, the line %s is %s', (id, expected) => {
  const state = createState(settingsChanged({ language: 'fr' }));
  expect(selectSoundAccess(state, { type: 'library', id })).toBe(expected);
});
