import { createRequiredContext } from './createRequiredContext.js';

const [ServicesContext, useServices] =
  createRequiredContext('ServicesProvider');

export { useServices };

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);
