/** Text with no case or accents, for comparing what people type. */
export const folded = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Firestore orders text by its bytes. By this key, "Unit 2" precedes "Unit 10" and "Élan" precedes "Zoe". */
export const sortKeyOf = (text: string) => folded(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
