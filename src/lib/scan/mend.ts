const capital = (letter: string): string => letter.toUpperCase();

/** Shapes that print makes alike, told apart by where they stand in a name or a number. */
const MENDS: [RegExp, string | ((found: string) => string)][] = [
  [/Ĳ/g, 'IJ'],
  [/ĳ/g, 'ij'],
  [/[‘’]+'?|'[‘’]/g, "'"],
  // Readings that differ only in the captain's mark still agree.
  [/\([cC©€]{1,2}\)/g, '(c)'],
  // A J that hangs below the line passes for a bracket.
  [/(?<=^|[\d. ])(?:J[)\]}|j]{1,2}|[)\]}|]J[)\]}]?|JJ[)\]}]|J[)\]}]J|[)\]}]{2})(?= ?\p{Lu})/gu, 'JJ'],
  [/(?<=(?:^|[\d. ])[A-Z])[Jj]?[)\]}](?= )/g, 'J'],
  [/(?<=^| )[\]}]J?(?=\p{Ll}{2})/gu, 'J'],
  // Without serifs, I and l are one stroke. A word that starts with it has a capital, "le" and "la" aside.
  [/(?<=^|[\d. -]|\bMa?c)[li](?=I\p{Ll})/gu, ''],
  [/(?<=^|[\d. -])[l|[](?![ea] )(?=\p{Ll}{2})/gu, 'I'],
  [/(?<=\p{Ll})(?<!Ma?c)[I|]|(?<=[A-Z])[I|](?=\p{Ll})|(?<=\bA)[IL|1](?= \S*\p{Ll})/gu, 'l'],
  [/(?<=\bMc)(?:[Iil]{2}(?=[nv])|[il])|(?<=\bMac)(?:[Iil]{2}(?=n[nt])|l(?=[lnsv]))/g, 'I'],
  [/(?<=\p{Ll}l)(?<!ll)[!\]](?= |$)/gu, 'l'],
  [/(?<=\bM)e(?=\p{Lu}\p{Ll})/gu, 'c'],
  [/(?<=\p{Ll})(?<!Ma?c)(?:LL|Ll?(?!\p{L}))/gu, (letters) => letters.toLowerCase()],
  [/lll/g, 'll'],
  // A narrow space gets lost, and some capitals differ from their small letters only in size.
  [
    /(?<=\p{Lu}\p{Ll}{2,})(?<!Mac|Fitz|Van|Del)(?=\p{Lu}[\p{Ll}'])|(?<=^[\d. ]*[A-Z]{2}|\p{Ll})(?=Ó \p{Lu})/gu,
    ' ',
  ],
  [/(?<=^(?:\d\d?\.? )?)[cosuvwxz](?!an |on )(?=\p{Ll}+ \p{Lu})/gu, capital],
  [/(?<=\p{Lu}\p{Ll}+ )[cosuvwxz](?=\p{Ll}+$)|(?<=\bMc|\bO')[cosuvwxz]/gu, capital],
  // The model has no ç or ñ.
  [/(?<=an)g(?=oi[sx])/g, 'ç'],
  [/(?<=[áú])[fî]i?(?=e[sz])/g, 'ñ'],
  [/(?<=\p{L} )1(?=\p{Ll}{3})/gu, 'I'],
  [/0(?='\p{Lu})|(?<=^|\D )0(?=\p{Ll}{2})/gu, 'O'],
  [/^[lI|]{2}(?=[.,]?(?: \S+ \S|$))/g, '11'],
  [/^[lI](?=\d?[.,]?(?: |$))|(?<=^\d)[lI|](?=[.,]?(?: |$))/g, '1'],
  [/(?<=^\d)[Oo](?=[.,]?(?: |$))/g, '0'],
  [/(?<=^\d\d?)[.,]{1,2}(?= ?\p{L})/gu, '.'],
];

export function mendReading(text: string): string {
  return MENDS.reduce(
    (mended, [shape, meant]) =>
      mended.replace(shape, (found) => (typeof meant === 'string' ? meant : meant(found))),
    text,
  );
}
