import { playerName, sheetsOf } from '../match/sheets';
import type { MatchDoc, Player, Team } from '../match/types';
import { surnameOf } from '../match/wording';
import { memoByRef } from '../memo';
import { nameKey, sameName } from '../names';

function withInitial(name: string): string {
  const surname = surnameOf(name);
  return sameName(surname, name) ? name : `${Array.from(name.normalize())[0]}. ${surname}`;
}

const FORMS = [surnameOf, withInitial, (name: string) => name];

/** For each form, how the whole sheet's names compare in it. */
const formsOn = memoByRef((sheet: readonly Player[]) =>
  FORMS.map((shorten) => sheet.flatMap(({ name }) => (name ? nameKey(shorten(name)) : []))),
);

/** The shortest form of a name that no team-mate shares: "Jones", "S. Jones", "Sam Jones", "Sam Jones (10)". */
export function pressName(doc: MatchDoc, team: Team, number: number): string | undefined {
  const name = playerName(doc, team, number);
  if (!name) return undefined;
  const isOwn = (form: string, index: number): boolean => {
    const key = nameKey(form);
    return formsOn(sheetsOf(doc)[team])[index]?.filter((other) => other === key).length === 1;
  };
  return FORMS.map((shorten) => shorten(name)).find(isOwn) ?? `${name} (${number})`;
}
