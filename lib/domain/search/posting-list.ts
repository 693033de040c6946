/** Writes ascending `ids` as the difference of each from the one before, which takes fewer digits: "4000 2 5". */
export function encodePostingList(ids: number[]): string {
  return ids.map((id, index) => (index === 0 ? id : id - ids[index - 1])).join(' ');
}

/** Indexed by id: 1 if any of `postingLists` has the id, otherwise 0. */
function decodeUnion(postingLists: string[], idCount: number): Uint8Array {
  const flags = new Uint8Array(idCount);
  for (const postingList of postingLists) {
    let id = 0;
    for (const difference of postingList.split(' ')) {
      id += Number(difference);
      flags[id] = 1;
    }
  }
  return flags;
}

/** The ids below `idCount` that occur in at least one list of every group, in ascending order. */
export function intersectPostingLists(listGroups: string[][], idCount: number): number[] {
  const unions = listGroups.map((postingLists) => decodeUnion(postingLists, idCount));
  const ids: number[] = [];
  for (let id = 0; id < idCount; id++) {
    if (unions.every((flags) => flags[id] === 1)) ids.push(id);
  }
  return ids;
}
