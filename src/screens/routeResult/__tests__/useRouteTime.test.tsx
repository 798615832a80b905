import { MS_PER_DAY } from '@keelway/domain/time';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createSyntheticRoute } from '../../../../dev/simulation/syntheticRoute';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { useRouteTime } from '../useRouteTime';

const ROUTE = {
  ...createSyntheticRoute([
    { lat: 54, lon: 10 },
    { lat: 54.1, lon: 10 },
  ]),
  departureAt: '2027-06-01T10:00:00Z',
};

function TimeText({ dayCount }) {
  return <Text>{useRouteTime(ROUTE)(0, Date.parse(ROUTE.departureAt) + dayCount * MS_PER_DAY).text}</Text>;
}

test.each([
  [0, /^\d\d:00$/],
  [2, /^Thu \d\d:00$/],
  [7, /^8 Jun \d\d:00$/],
])('a time %d days after the departure reads %s', (dayCount, expectedText) => {
  renderComponent(<TimeText dayCount={dayCount} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
