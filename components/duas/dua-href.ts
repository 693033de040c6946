import type { Href } from 'expo-router';

import type { DuaListEntry } from '@/lib/domain/duas/dua-list';

export function getDuaHref({ dua, origin }: DuaListEntry): Href {
  return { pathname: '/dua/[id]', params: { id: dua.id, ...origin } };
}
