const TWO_SYLLABLE_SURNAMES = ['남궁', '독고', '동방', '사공', '서문', '선우', '제갈', '황보'];

/** A name that is not in Hangul has no fixed order, so it gives its first letter only. */
export function getSurname(fullName: string): string {
  const [firstLetter = ''] = fullName;
  const twoSyllableSurname = TWO_SYLLABLE_SURNAMES.find((surname) => fullName.startsWith(surname));
  return twoSyllableSurname && fullName.length > 2 ? twoSyllableSurname : firstLetter;
}
