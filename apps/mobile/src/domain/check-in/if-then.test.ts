import { getIfThenClauses, joinIfThen } from './if-then';

describe('joinIfThen', () => {
  test.each([
    ['I stall', 'I walk'],
    ['if I stall', 'Then I walk'],
    ['I stall,', 'I walk.'],
    ['I stall.', 'I walk'],
    ['I stall', 'Then, I walk'],
  ])('joins %j and %j without doubling a keyword or punctuation', (ifClause, thenClause) => {
    expect(joinIfThen({ ifClause, thenClause })).toBe('If I stall, then I walk.');
  });

  test('keeps words that only start like a keyword', () => {
    expect(joinIfThen({ ifClause: 'iffy weather comes', thenClause: 'thence home' })).toBe(
      'If iffy weather comes, then thence home.',
    );
  });

  test.each(['it is 5 p.m.', 'I drift...'])('keeps the last full stop of %j', (ifClause) => {
    expect(joinIfThen({ ifClause, thenClause: 'I stop' })).toBe(`If ${ifClause}, then I stop.`);
  });

  test.each(['I walk!', 'I walk 🚶'])('adds no full stop after %j', (thenClause) => {
    expect(joinIfThen({ ifClause: 'I stall', thenClause })).toBe(`If I stall, then ${thenClause}`);
  });
});

describe('getIfThenClauses', () => {
  test('prefers the stored clauses', () => {
    const clauses = { ifClause: 'I stall now and then', thenClause: 'I walk' };

    expect(getIfThenClauses({ ...clauses, ifThen: joinIfThen(clauses) })).toEqual(clauses);
  });

  test.each([
    ['If I stall, then I walk, then I write.', 'I stall', 'I walk, then I write.'],
    ['IF I stall\nTHEN: I walk', 'I stall', 'I walk'],
    ['If doubts strengthen then I walk', 'doubts strengthen', 'I walk'],
    ['Walk when stuck', 'Walk when stuck', ''],
    ['', '', ''],
  ])('splits the imported plan %j at its first "then"', (ifThen, ifClause, thenClause) => {
    expect(getIfThenClauses({ ifThen, ifClause: null, thenClause: null })).toEqual({
      ifClause,
      thenClause,
    });
  });
});
