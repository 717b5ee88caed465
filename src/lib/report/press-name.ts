import { playerName, sheetsOf } from '../match/sheets';
import type { MatchDoc, Team } from '../match/types';
import { surnameOf } from '../match/wording';
import { sameName } from '../names';

function withInitial(name: string): string {
  const surname = surnameOf(name);
  return sameName(surname, name) ? name : `${Array.from(name.normalize())[0]}. ${surname}`;
}

const FORMS = [surnameOf, withInitial, (name: string) => name];

/** The shortest form of a name that no team-mate shares: "Jones", "S. Jones", "Sam Jones", "Sam Jones (10)". */
export function pressName(doc: MatchDoc, team: Team, number: number): string | undefined {
  const name = playerName(doc, team, number);
  if (!name) return undefined;
  const others = sheetsOf(doc)[team].flatMap((row) => (row.number !== number && row.name) || []);
  const form = FORMS.find((shorten) => !others.some((other) => sameName(shorten(other), shorten(name))));
  return form ? form(name) : `${name} (${number})`;
}
