export type * from './services';
export { ServicesProvider, useServices } from './services-provider';
