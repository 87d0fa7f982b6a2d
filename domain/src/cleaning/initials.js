import { groupBy } from '../collections.js';

// Only a lowercase "i" depends on the language: Turkish capitalizes it as "İ".
function capitalizeLetter(letter, language) {
  return letter === 'i' && language === 'tr' ? 'İ' : letter.toUpperCase();
}

/** `suffixes` are the candidates for a second letter, best first: the surname's, then the name's. */
function parseName({ id, name }, language) {
  const nameParts = name
    .normalize('NFC')
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  const [firstLetter, ...otherLetters] = nameParts.flat();
  const surnameInitial =
    nameParts.length > 1 ? capitalizeLetter(nameParts.at(-1)[0], language) : null;
  return {
    id,
    initial: capitalizeLetter(firstLetter, language),
    suffixes: [surnameInitial ?? otherLetters[0], ...otherLetters],
  };
}

function selectDistinctSuffixes(names) {
  if (names.length === 1) return [''];
  const candidateCount = Math.max(...names.map(({ suffixes }) => suffixes.length));
  for (let index = 0; index < candidateCount; index += 1) {
    const candidates = names.map(({ suffixes }) => suffixes[index] ?? '');
    const distinctCount = new Set(candidates.map((letter) => letter.toUpperCase())).size;
    if (distinctCount === names.length) return candidates;
  }
  return names.map((_, index) => String(index + 1));
}

/** Maps each staff id to one initial, plus a second character where people share that initial. */
export function getStaffInitials(staffMembers, language) {
  const names = staffMembers.map((staffMember) => parseName(staffMember, language));
  const entries = [...groupBy(names, ({ initial }) => initial).values()].flatMap((group) => {
    const suffixes = selectDistinctSuffixes(group);
    return group.map(({ id, initial }, index) => [id, initial + suffixes[index]]);
  });
  return new Map(entries);
}
