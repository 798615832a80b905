export * from './current';
export * from './limits';
export * from './notice';
export * from './passingDimensions';
export * from './structure';
export * from './tightestLimits';
export * from './verdict';
export * from './waterway';
