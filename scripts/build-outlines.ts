// Writes the browser preview's map of Europe from Natural Earth (public domain), as the world-atlas package ships it.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { MOBILE } from './paths.ts';

type LonLat = number[];

const UNIT = 0.005;
const EUROPE = { west: -26, east: 45, south: 27, north: 72 };
const GERMANY: LonLat = [10.4, 51.1];
const OUTPUT = path.join(MOBILE, 'components', 'map', 'web', 'europe.generated.json');

/** The least distance between two points, in degrees: fine in and round Germany, coarse where no train goes. */
function spacingAt([lon, lat]: LonLat): number {
  const remoteness = Math.hypot((lon - GERMANY[0]) * 0.63, lat - GERMANY[1]);
  return Math.min(0.5, 0.03 + 0.035 * Math.max(0, remoteness - 4.5));
}

/** Arcs are thinned, not rings, so that two countries keep the same border. */
function thinned(world: Topology): Topology {
  const { scale, translate } = world.transform!;
  const arcs = world.arcs.map(steps => {
    const kept: LonLat[] = [];
    let [x, y] = [0, 0];
    steps.forEach(([dx, dy], index) => {
      const point = [(x += dx) * scale[0] + translate[0], (y += dy) * scale[1] + translate[1]];
      const last = kept.at(-1);
      const isFar = !last || Math.hypot((point[0] - last[0]) * 0.63, point[1] - last[1]) >= spacingAt(point);
      if (isFar || index === steps.length - 1) kept.push(point);
    });
    return kept;
  });
  return { ...world, arcs, transform: undefined };
}

function inEurope([lon, lat]: LonLat): boolean {
  return lon > EUROPE.west && lon < EUROPE.east && lat > EUROPE.south && lat < EUROPE.north;
}

/** Steps of latitude and longitude. What lies outside Europe is pressed onto its edge. */
function encodeRing(ring: LonLat[]): number[] {
  const units = (value: number, min: number, max: number): number =>
    Math.round(Math.min(max, Math.max(min, value)) / UNIT);
  const steps: number[] = [];
  let [lastLat, lastLon] = [0, 0];
  for (const point of ring) {
    // Russia reaches over the date line.
    const lon = units(point[0] < -160 ? 180 : point[0], EUROPE.west, EUROPE.east);
    const lat = units(point[1], EUROPE.south, EUROPE.north);
    if (lat !== lastLat || lon !== lastLon) steps.push(lat - lastLat, lon - lastLon);
    [lastLat, lastLon] = [lat, lon];
  }
  return steps;
}

const source = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
const world = thinned(JSON.parse(readFileSync(source, 'utf8')) as Topology);
const rings = feature(world, world.objects.countries as GeometryCollection)
  .features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates[0]];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates.map(([outer]) => outer) : [];
  })
  .filter(ring => ring.length > 5 && ring.some(inEurope))
  .map(encodeRing);

writeFileSync(OUTPUT, `${JSON.stringify({ unit: UNIT, rings })}\n`);
console.log(`${rings.length} rings with ${rings.flat().length / 2} points`);
