import { common } from './common';
import { map } from './map';
import { places } from './places';
import { planner } from './planner';
import { recovery } from './recovery';
import { result } from './result';
import { safety } from './safety';

export const de = {
  ...common,
  ...map,
  ...places,
  ...planner,
  ...recovery,
  ...result,
  ...safety,
};
