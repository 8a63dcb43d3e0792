import fc from "fast-check";
import { getDistanceMeters, isNearby } from "./distance";

const CAMPUS = { lat: 52.4508, lng: -1.9305 };
const METERS_PER_DEGREE = 111_195.08;

function moveNorth(meters) {
  return { ...CAMPUS, lat: CAMPUS.lat + meters / METERS_PER_DEGREE };
}

it("measures London to Paris as 344 km", () => {
  const meters = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(meters / 1000)).toBe(344);
});

it("counts a pin 4,999 m away as nearby", () => {
  expect(isNearby(CAMPUS, moveNorth(4999))).toBe(true);
});

it("does not count a pin 5,001 m away as nearby", () => {
  expect(isNearby(CAMPUS, moveNorth(5001))).toBe(false);
});

it("does not count a plan without a pin as nearby", () => {
  expect(isNearby(CAMPUS, null)).toBe(false);
});

it("measures across the antimeridian", () => {
  expect(isNearby({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 })).toBe(true);
});

it("gives the same finite distance in both directions", () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(getDistanceMeters(from, to)).toBeCloseTo(getDistanceMeters(to, from), 0);
    }),
    { seed: 1 },
  );
});
