import { isInViewport, projectDirection } from './projection';

const VIEWPORT = { width: 400, height: 800 };

function project([yaw, pitch]: number[], [viewYaw, viewPitch]: number[]) {
  return projectDirection(
    { yaw, pitch },
    { yaw: viewYaw, pitch: viewPitch, fieldOfView: 90 },
    VIEWPORT,
  );
}

it.each([
  { name: 'straight ahead', direction: [30, 10], view: [30, 10], x: 200, y: 400 },
  { name: 'to the right', direction: [20, 0], view: [0, 0], x: 345.59, y: 400 },
  { name: 'above', direction: [0, 45], view: [0, 0], x: 200, y: 0 },
  { name: 'right of the seam', direction: [-170, 0], view: [170, 0], x: 345.59, y: 400 },
  { name: 'left of the seam', direction: [170, 0], view: [-170, 0], x: 54.41, y: 400 },
  { name: 'on the seam', direction: [180, 0], view: [-180, 0], x: 200, y: 400 },
  { name: 'at the zenith', direction: [123, 90], view: [0, 90], x: 200, y: 400 },
  { name: 'at the nadir', direction: [-60, -90], view: [0, -45], x: 200, y: 800 },
  { name: 'past the zenith', direction: [180, 45], view: [0, 90], x: 200, y: 0 },
])('projects a direction $name', ({ direction, view, x, y }) => {
  expect(project(direction, view)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it.each([
  { direction: [180, 0], view: [0, 0] },
  { direction: [91, 0], view: [0, 0] },
  { direction: [0, -90], view: [0, 10] },
])('has no position for $direction behind the view $view', ({ direction, view }) => {
  expect(project(direction, view)).toBeNull();
});

it('applies the field of view to the width of a landscape viewport', () => {
  const view = { yaw: 0, pitch: 0, fieldOfView: 90 };
  expect(projectDirection({ yaw: 45, pitch: 0 }, view, { width: 350, height: 240 })?.x).toBeCloseTo(
    350,
  );
});

it.each([
  { point: { x: -10, y: 810 }, expected: true },
  { point: { x: -11, y: 400 }, expected: false },
  { point: { x: 200, y: 811 }, expected: false },
  { point: null, expected: false },
])('reports $point within a margin of 10 as $expected', ({ point, expected }) => {
  expect(isInViewport(point, VIEWPORT, 10)).toBe(expected);
});
