import { ais } from './ais';
import { boats } from './boats';
import { common } from './common';
import { form } from './form';
import { live } from './live';
import { map } from './map';
import { menu } from './menu';
import { news } from './news';
import { offlinePack } from './offlinePack';
import { places } from './places';
import { planner } from './planner';
import { premium } from './premium';
import { recovery } from './recovery';
import { result } from './result';
import { routes } from './routes';
import { safety } from './safety';
import { signIn } from './signIn';
import { terms } from './terms';
import { trip } from './trip';
import { weather } from './weather';

export const de = {
  ...ais,
  ...boats,
  ...common,
  ...form,
  ...live,
  ...map,
  ...offlinePack,
  ...menu,
  ...news,
  ...places,
  ...planner,
  ...premium,
  ...recovery,
  ...result,
  ...routes,
  ...safety,
  ...signIn,
  ...terms,
  ...trip,
  ...weather,
};
