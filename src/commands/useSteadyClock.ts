import { memoizeByIdentity } from '../production/memoize';
import { createSteadyClock, type ClockReading } from '../rehearsal/steadyClock';
import type { Services } from '../services';
import { useServices } from '../store/useServices';

const getSteadyClock = memoizeByIdentity((services: Services) =>
  createSteadyClock(() => ({ wallMs: services.getNowMs(), uptimeMs: performance.now() })),
);

/** Returns the reader of the one clock that every stopwatch uses. */
export function useSteadyClock(): () => ClockReading {
  const services = useServices();
  return getSteadyClock(services);
}
