import { ais } from './ais';
import { common } from './common';
import { map } from './map';
import { news } from './news';
import { places } from './places';
import { planner } from './planner';
import { recovery } from './recovery';
import { result } from './result';
import { safety } from './safety';
import { weather } from './weather';

export const en = {
  ...ais,
  ...common,
  ...map,
  ...news,
  ...places,
  ...planner,
  ...recovery,
  ...result,
  ...safety,
  ...weather,
};
