import { COLLECTIONS } from '../collections/collections';

export function printCollections(): void {
  for (const { name, description, repository, commit, credit, rights, rightsNote } of COLLECTIONS) {
    console.log(`${name} (${rights === 'unknown' ? 'needs --permission' : 'installs by default'})
  ${description}
  Credit: ${credit}
  Rights: ${rightsNote}
  Source: https://github.com/${repository}/tree/${commit}
`);
  }
  console.log('These rights are a judgement by US rules, not a legal clearance.');
  console.log('To install: npm run catalog -- install [<collection>...]');
}
