import { buildCalendarSample } from './calendar.ts';
import { buildFitnessSample } from './fitness.ts';
import { buildMealsSample } from './meals.ts';
import { buildMoneySample } from './money.ts';
import { buildPlanSample } from './plan.ts';
import type { SampleBuilder } from './sample-options.ts';
import { buildShoppingSample } from './shopping.ts';
import { buildWatchSample } from './watch.ts';

const MODULE_BUILDERS = [
  buildMoneySample,
  buildFitnessSample,
  buildPlanSample,
  buildCalendarSample,
  buildMealsSample,
  buildShoppingSample,
  buildWatchSample,
];

export const buildSampleLife: SampleBuilder = (options) =>
  MODULE_BUILDERS.flatMap((buildSample) => buildSample(options));
