import { routeRequestSchema } from '../request';

const departureSchema = routeRequestSchema.shape.departureAt;

test.each(['2027-06-15T07:00:00.000Z', '2027-06-15T07:00Z', '2027-06-15T09:00+02:00', '2027-06-15 02:00:00-0500'])(
  '%s is a departure',
  text => {
    expect(Date.parse(departureSchema.parse(text))).toBe(Date.UTC(2027, 5, 15, 7));
  },
);

test('a departure without an offset is refused with the expected form', () => {
  expect(() => departureSchema.parse('2027-06-15T09:00:00')).toThrow('with Z or an offset');
});
