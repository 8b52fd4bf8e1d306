import rawTimeZones from "@vvo/tzdb/raw-time-zones.json";

import { isSupportedTimeZone } from "./calendar";
import { normalizeSearchText, splitSearchWords } from "./text";

export interface TimeZoneOption {
  /** The IANA name. Pass it through resolveTimeZone before storing it. */
  name: string;
  /** Every IANA name of the zone, current or deprecated. */
  aliases: string[];
  city: string;
  /** The country and the common name, such as "Germany · Central European Time". */
  description: string;
  /** The largest cities, which the search also matches. */
  mainCities: string[];
}

const UTC_OPTION: TimeZoneOption = {
  name: "UTC",
  aliases: ["UTC", "Etc/UTC", "GMT", "Etc/GMT"],
  city: "UTC",
  description: "Coordinated Universal Time",
  mainCities: [],
};

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

const TIME_ZONE_OPTIONS: TimeZoneOption[] = [
  ...rawTimeZones.map(({ name, group, countryName, alternativeName, mainCities }) => ({
    name,
    aliases: group,
    city: getTimeZoneCity(name),
    description: `${countryName} · ${alternativeName}`,
    mainCities,
  })),
  UTC_OPTION,
].sort((first, second) => (first.city < second.city ? -1 : 1));

function listAliases(timeZone: string): string[] {
  return TIME_ZONE_OPTIONS.find(({ aliases }) => aliases.includes(timeZone))?.aliases ?? [];
}

export function isSameTimeZone(first: string, second: string): boolean {
  return first === second || listAliases(first).includes(second);
}

/**
 * `timeZone`, or an alias of it that Intl accepts; null when it accepts none. Hermes rejects some current
 * names, such as Europe/Kyiv, and accepts their older aliases.
 */
export function resolveTimeZone(timeZone: string, isSupported = isSupportedTimeZone): string | null {
  return [timeZone, ...listAliases(timeZone)].find((name) => isSupported(name)) ?? null;
}

/**
 * Returns a search by city, country or zone name. Matches among `preferredTimeZones` come first, then those
 * whose own city matches, then the others, each group in alphabetical order.
 */
export function createTimeZoneSearch(): (query: string, preferredTimeZones: string[]) => TimeZoneOption[] {
  // With a leading space, `includes(" word")` is a test for a word prefix.
  const entries = TIME_ZONE_OPTIONS.map((option) => {
    const { city, description, mainCities, aliases } = option;
    const terms = [city, description, ...mainCities, ...aliases.map(getTimeZoneCity)];
    return {
      option,
      cityText: ` ${normalizeSearchText(city)}`,
      fullText: ` ${normalizeSearchText(terms.join(" "))}`,
    };
  });

  return (query, preferredTimeZones) => {
    const words = splitSearchWords(query);
    const hasAllWords = (text: string) => words.every((word) => text.includes(` ${word}`));
    const matches = entries.filter(({ fullText }) => hasAllWords(fullText));
    const orderedMatches = new Set([
      ...matches.filter(({ option }) => preferredTimeZones.some((name) => option.aliases.includes(name))),
      ...matches.filter(({ cityText }) => hasAllWords(cityText)),
      ...matches,
    ]);
    return [...orderedMatches].map(({ option }) => option);
  };
}
