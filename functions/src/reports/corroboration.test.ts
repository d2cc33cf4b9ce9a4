import { range } from 'es-toolkit';
import { areIndependent } from '../http/caller';
import { listCorroboratedAuthors } from './corroboration';

const CONTRIBUTORS = [...'abc'].flatMap((identityHash) =>
  [...'xyz'].map((addressHash) => ({ identityHash, addressHash })),
);

it('agrees with areIndependent on every set of 3 identities and 3 addresses', () => {
  for (const mask of range(2 ** CONTRIBUTORS.length)) {
    const subset = CONTRIBUTORS.filter((_, index) => mask & (1 << index));
    const authors = [...subset, ...subset.slice(0, 1)];
    const expected = authors.filter((author) => authors.some((other) => areIndependent(author, other)));
    expect(listCorroboratedAuthors(authors)).toEqual(expected);
  }
});
