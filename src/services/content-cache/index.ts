export * from './eviction';
export * from './records';
