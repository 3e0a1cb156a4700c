import { isModelError, ModelError } from '@preread/core/model';

test('isModelError matches any of the given codes', () => {
  expect(isModelError(new ModelError('busy'), 'timeout', 'busy')).toBe(true);
});

test('isModelError rejects another code', () => {
  expect(isModelError(new ModelError('refused'), 'busy')).toBe(false);
});
