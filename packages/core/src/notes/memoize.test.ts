import { clearWordCaches, memoizeByWord } from './memoize';

describe('memoizeByWord', () => {
  const build = jest.fn((word) => word.length);
  const getLength = memoizeByWord(build);
  const countBuilds = (word) => build.mock.calls.filter(([argument]) => argument === word).length;

  it('builds a repeated word once', () => {
    expect([getLength('cash'), getLength('cash')]).toEqual([4, 4]);
    expect(countBuilds('cash')).toBe(1);
  });

  it('evicts a word when the cache is full', () => {
    getLength('churn');
    for (let index = 0; index < 10_000; index += 1) getLength(`word${index}`);
    getLength('churn');
    expect(countBuilds('churn')).toBe(2);
  });

  it('evicts a word on clearWordCaches', () => {
    getLength('margin');
    clearWordCaches();
    getLength('margin');
    expect(countBuilds('margin')).toBe(2);
  });
});
