import { getDestinationPoint, projectOntoSegment } from '..';

const START = { lat: 54, lon: 10 };
const END = getDestinationPoint(START, 0, 1000);

describe('projectOntoSegment', () => {
  it('finds the foot of the perpendicular', () => {
    const position = getDestinationPoint(getDestinationPoint(START, 0, 250), 90, 80);

    expect(projectOntoSegment(position, START, END)).toEqual({
      fraction: expect.closeTo(0.25, 3),
      offsetM: expect.closeTo(80, 1),
    });
  });

  it('stops at the end of the segment', () => {
    expect(projectOntoSegment(getDestinationPoint(END, 0, 40), START, END).fraction).toBe(1);
  });

  it('measures to the point of a segment without length', () => {
    expect(projectOntoSegment(END, START, START).offsetM).toBeCloseTo(1000, 1);
  });
});
