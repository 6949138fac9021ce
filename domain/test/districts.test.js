import assert from 'node:assert/strict';
import { test } from 'node:test';
import { districtLabel, DISTRICTS, metresBetween, searchDistricts, suggestDistricts } from '../index.js';

const listIds = (districts) => districts.map(({ id }) => id);

test('every district has a distinct label', () => {
  for (const language of ['kk', 'ru']) {
    assert.equal(new Set(DISTRICTS.map(({ id }) => districtLabel(id, language))).size, DISTRICTS.length);
  }
});

test('search ignores case, word order and missing Kazakh letters', () => {
  assert.deepEqual(listIds(searchDistricts('БОСТАНДЫК алматы')), ['almaty-bostandyk']);
});

test('suggestions for downtown Almaty include districts whose centres are far away', () => {
  const suggestedIds = listIds(suggestDistricts({ lat: 43.24, lng: 76.95 }));
  for (const id of ['almaty-almaly', 'almaty-bostandyk', 'almaty-medeu']) assert.ok(suggestedIds.includes(id), id);
});

test('a point far from every city suggests "other"', () => {
  assert.deepEqual(listIds(suggestDistricts({ lat: 46, lng: 70 })), ['other']);
});

test('one degree of latitude is 111 km', () => {
  assert.equal(Math.round(metresBetween({ lat: 43, lng: 77 }, { lat: 44, lng: 77 }) / 1000), 111);
});
