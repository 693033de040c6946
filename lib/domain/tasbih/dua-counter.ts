import { NAME_LENGTH_RANGE, type TasbihCounter } from './counter';
import type { Dua, DuaPart } from '../duas/dua';
import type { Language } from '../text/language';

export type DuaCounter = Pick<TasbihCounter, 'id' | 'name' | 'target'>;

function truncateName(name: string): string {
  if (name.length <= NAME_LENGTH_RANGE.max) return name;
  return `${name.slice(0, name.lastIndexOf(' ', NAME_LENGTH_RANGE.max - 1))}…`;
}

/** Named after the dua, or after the part's own words if the dua has several parts. */
export function createDuaCounter(dua: Dua, part: DuaPart, language: Language): DuaCounter {
  const name = dua.parts.length === 1 ? dua.title[language] : part.pronunciation.replace(/।$/, '');
  return { id: `dua:${dua.id}:${dua.parts.indexOf(part)}`, name: truncateName(name), target: part.repeatCount };
}
