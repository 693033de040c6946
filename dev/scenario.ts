import * as v from 'valibot';

import { LANGUAGES } from '@/lib/domain/text/language';
import type { Services } from '@/lib/ports/services';

import { showToast } from './toast';

const numberListSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map(Number)),
  v.array(v.number()),
);

const scenarioSchema = v.partial(
  v.object({
    // An unescaped "+" in a UTC offset arrives as a space.
    now: v.pipe(
      v.string(),
      v.transform((text) => Date.parse(text.replace(/ (?=\d\d:\d\d$)/, '+'))),
      v.number(),
    ),
    place: v.pipe(v.string(), v.trim(), v.toLowerCase()),
    lang: v.picklist(LANGUAGES),
    gps: v.union([v.picklist(['denied', 'timeout']), v.pipe(numberListSchema, v.minLength(2))]),
    heading: numberListSchema,
    notifications: v.picklist(['denied', 'inexact']),
  }),
);

/** The query parameters of the dev entry. */
export type Scenario = v.InferOutput<typeof scenarioSchema>;

export function readScenario(queryString: string): Scenario {
  const result = v.safeParse(scenarioSchema, Object.fromEntries(new URLSearchParams(queryString)));
  if (result.success) return result.output;
  showToast({ title: 'Invalid query parameter', body: v.summarize(result.issues) });
  return {};
}

/** Writes the scenario's language and place to the user database, as if the user had chosen them. */
export async function storeScenario({ lang, place: placeQuery }: Scenario, services: Services): Promise<void> {
  if (lang) await services.settings.saveSettings({ ...(await services.settings.loadSettings()), language: lang });
  if (!placeQuery) return;

  const districts = await services.placeDirectory.listDistricts();
  const place =
    districts.find(({ district }) => district === placeQuery) ?? (await services.placeSearch.search(placeQuery))[0];
  if (place) await services.places.saveCurrentPlace(place, services.clock.getNow());
  else showToast({ title: 'Invalid query parameter', body: `place=${placeQuery} matches no district or city.` });
}
