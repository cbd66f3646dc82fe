import { suggestLocalPart } from './suggest-local-part';

test.each([
  ['Acme Plumbing & Heating, Inc.', 'acme-plumbing-heating-inc'],
  ['Rosa’s Café', 'rosas-cafe'],
  ['24/7 Locksmith', 'locksmith'],
  ['Whitfield & Daughters Plumbing, Heating and Drains', 'whitfield-daughters-plumbing'],
  ['美容室', ''],
])('suggests for %j the local part %j', (businessName, expected) => {
  expect(suggestLocalPart(businessName)).toBe(expected);
});
