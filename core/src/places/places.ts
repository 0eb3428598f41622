const KM_PER_DEGREE = 111.2;
/** A photo is "in" a town or a city up to these distances, and in its region up to the last. */
const [TOWN_KM, CITY_KM, REGION_KM] = [30, 20, 100];

interface Town {
  name: string;
  lat: number;
  lng: number;
  /** Hundreds of thousands of people. */
  size: number;
  region: string;
  country: string;
}

export interface Place {
  /** Such as "Belém, Lisbon, Portugal". */
  label: string;
  /** All that it can be searched by. The first is the one to suggest. */
  names: string[];
}

let loading: Promise<Map<number, Town[]>> | null = null;

/** Squares of one degree. */
function cellOf(lat: number, lng: number): number {
  return Math.floor(lat + 90) * 360 + (Math.floor(lng + 540) % 360);
}

async function loadTowns(): Promise<Map<number, Town[]>> {
  const { default: table } = await import('./town-table.ts');
  const cells = new Map<number, Town[]>();
  let [region, country] = ['', ''];
  for (const line of table.split('\n')) {
    const [name = '', second = '', third, size] = line.split('|');
    if (name.startsWith('#')) {
      [region, country] = [name.slice(1), second];
      continue;
    }
    const [lat, lng] = [Number(second) / 100, Number(third) / 100];
    const cell = cellOf(lat, lng);
    if (!cells.has(cell)) cells.set(cell, []);
    cells.get(cell)!.push({ name, lat, lng, size: Number(size), region, country });
  }
  return cells;
}

function kmBetween(town: Town, lat: number, lng: number): number {
  const east = (((town.lng - lng + 540) % 360) - 180) * Math.cos((lat * Math.PI) / 180);
  return Math.hypot(town.lat - lat, east) * KM_PER_DEGREE;
}

/** Names a position from an offline table. Null if it is far from any town, as at sea. */
export async function placeAt(lat: number, lng: number): Promise<Place | null> {
  const cells = await (loading ??= loadTowns());
  let nearest: Town | null = null;
  let nearestKm = REGION_KM;
  const cities: Town[] = [];
  for (const north of [-1, 0, 1]) {
    for (const town of [-1, 0, 1].flatMap(
      (east) => cells.get(cellOf(lat + north, lng + east)) ?? [],
    )) {
      const km = kmBetween(town, lat, lng);
      if (km < nearestKm) [nearest, nearestKm] = [town, km];
      if (km < CITY_KM && town.size > 0) cities.push(town);
    }
  }
  if (!nearest) return null;
  const { region, country } = nearest;
  const town = nearestKm < TOWN_KM ? nearest.name : '';
  // The nearest point is often a district, and people search by the city.
  const city = cities
    .filter((one) => one.country === country)
    .sort((a, b) => b.size - a.size)[0]?.name;
  const distinct = (names: (string | undefined)[]): string[] =>
    [...new Set(names)].flatMap((name) => name || []);
  return {
    label: distinct([town, city ?? region, country]).join(', '),
    names: distinct([city, town, region, country]),
  };
}
