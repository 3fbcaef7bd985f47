import { expect, test } from 'vitest';
import { SavedState } from '../../../src/stores/savedState';
import version1 from '../../fixtures/saved-state-v1.json';

test('all that version 1 saved opens whole', () => {
  const saved = new SavedState({ get: (key) => JSON.stringify(version1[key]) });
  expect([...saved.unreadable]).toEqual([]);
  for (const [key, { value }] of Object.entries(version1)) expect(saved.get(key)).toEqual(value);
});

test('a record that would name a place outside the storage is not read, and spoils no other', () => {
  const kept = { version: 1, value: { ...version1.kept.value, id: '../..' } };
  const saved = new SavedState({ get: (key) => JSON.stringify({ ...version1, kept }[key]) });
  expect([saved.get('kept'), [...saved.unreadable]]).toEqual([undefined, ['kept']]);
});
