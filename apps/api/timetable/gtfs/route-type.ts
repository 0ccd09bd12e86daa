/** By GTFS's basic and extended route types. A route that states none may be rail. */
export function isRailRoute(routeType: number | null): boolean {
  return routeType === null || routeType === 2 || (routeType >= 100 && routeType <= 117);
}
