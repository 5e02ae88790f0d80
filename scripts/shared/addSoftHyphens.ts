const COMPOUND_PREFIX_PATTERN =
  /\b(Hafen|Insel|Kantons|Polizei|Reinigungs|Schifffahrts|Schiffs|Seerettungs|Wasserschutz)(?=[a-zäöü]{3})/g;

/** Lets the long German compounds of a title break at their joint at large font scales. */
export function addSoftHyphens(title: string): string {
  return title.replace(COMPOUND_PREFIX_PATTERN, '$1\u00ad');
}
