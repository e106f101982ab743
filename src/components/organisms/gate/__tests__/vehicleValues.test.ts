import { parseCompanions, parseVehicleValues } from '../vehicleValues';

test.each([
  ['', 0],
  [' 3 ', 3],
  ['２０', 20],
  ['21', null],
  ['-1', null],
  ['1.5', null],
  ['1e1', null],
  ['two', null],
])('parses the companion count %j as %j', (text, expected) => {
  expect(parseCompanions(text)).toBe(expected);
});

test.each([
  [' klm 482 ', 'KLM482'],
  ['  ', undefined],
  ['KLM/482', undefined],
])('parses the plate %j as %j', (plate, expected) => {
  expect(parseVehicleValues({ companions: '0', plate }).plate).toBe(expected);
});
